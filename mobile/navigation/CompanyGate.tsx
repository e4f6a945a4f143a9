import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useMemo, type ReactNode } from "react";
import { useSignOut } from "@/components/accounts/useSignOut";
import { Button } from "@/components/shared/Button";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { RosterContext } from "@/hooks/useCompany";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useWorkspace } from "@/hooks/useWorkspace";
import { liveRoster } from "@/services/jobs/liveViews";

/** No reading can be shown or typed before the company's units are known, which on a new phone takes one sync. */
export function CompanyGate({ children }: { children: ReactNode }) {
  const { records, identity } = useWorkspace();
  const live = useMemo(() => liveRoster(records, identity.companyId), [records, identity.companyId]);
  const { view: roster, loaded } = useLiveRecords(live);
  const signOut = useSignOut(0);
  if (roster) return <RosterContext value={roster}>{children}</RosterContext>;

  return (
    <Page header={<Header title="Jobs" />}>
      {loaded && (
        <EmptyMessage
          icon={CloudDownload}
          title="Getting your company's jobs"
          message="This needs a connection once. After that, the app works without one."
        >
          <Loading />
          <Notice tone="attention" message={signOut.error} />
          <Button variant="link" label="Sign out" onPress={signOut.run} />
        </EmptyMessage>
      )}
    </Page>
  );
}
