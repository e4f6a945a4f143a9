import type { ReactNode } from "react";
import { useSignOut } from "@/components/accounts/useSignOut";
import { Button } from "@/components/shared/Button";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { CloudDownload } from "@/constants/icons";
import { CompanyContext } from "@/hooks/useCompany";
import { openingListQuery } from "@/hooks/useJobList";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useUnsentCount } from "@/hooks/useUnsentCount";
import { companyQuery } from "@/services/live/queries";

/** No reading can be shown or typed before the company's units are known, which on a new phone takes one sync. */
export function CompanyGate({ children }: { children: ReactNode }) {
  const answer = useLiveQuery(companyQuery);
  if (answer?.view) return <CompanyContext value={answer.view}>{children}</CompanyContext>;

  return (
    <Page header={<Header title="Jobs" />}>
      <ListReadAhead />
      {answer && (
        <EmptyMessage
          icon={CloudDownload}
          title="Getting your company's jobs"
          message="This needs a connection once. After that, the app works without one."
        >
          <Loading />
          <SignOut />
        </EmptyMessage>
      )}
    </Page>
  );
}

/** Its read comes before the company's, so the first screen is drawn once, with its jobs. */
function ListReadAhead() {
  useLiveQuery(openingListQuery);
  return null;
}

function SignOut() {
  const signOut = useSignOut(useUnsentCount());
  return (
    <>
      <Notice tone="attention" message={signOut.error} />
      <Button variant="link" label="Sign out" onPress={signOut.run} />
    </>
  );
}
