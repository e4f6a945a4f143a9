import type { JobLog } from "@restoration/core/records/jobLog";
import type { FormType } from "@restoration/core/records/signedForm";
import { authorizationDraft, certificateDraft } from "@restoration/core/signing/drafts";
import { looseEnds } from "@restoration/core/signing/findings";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useState } from "react";
import { JobScreen } from "@/components/readings/JobScreen";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Page } from "@/components/shared/Page";
import { EndingPage } from "@/components/signing/EndingPage";
import { SigningPage } from "@/components/signing/SigningPage";
import { useCompany } from "@/hooks/useCompany";
import { useLastKnown } from "@/hooks/useLiveQuery";
import { useIsArriving } from "@/hooks/useSyncState";
import type { ScreenProps } from "@/navigation/routes";

const title = "Read and sign";

export function SignFormScreen({ navigation, route: { params } }: ScreenProps<"SignForm">) {
  // A certificate states the job's figures for good. Once begun, it stays on the screen.
  const isArriving = useIsArriving(params.jobId);
  const mayBegin = useLastKnown(params.type !== "certificate" || !isArriving || undefined);
  return (
    <JobScreen jobId={params.jobId} title={title}>
      {(log) =>
        mayBegin ? (
          <Signing log={log} type={params.type} />
        ) : (
          <Page header={<Header title={title} onBack={navigation.goBack} />}>
            <EmptyMessage
              icon={CloudDownload}
              title="This job is still arriving"
              message="Its certificate opens once all of it is here. That needs a signal."
            />
          </Page>
        )
      }
    </JobScreen>
  );
}

function Signing({ log, type }: { log: JobLog; type: FormType }) {
  const company = useCompany();
  // Held in state, so that a colleague's change cannot alter the form while the customer reads it.
  const [draft, setDraft] = useState(() => {
    if (type === "authorization") return authorizationDraft(log, company);
    const { isDone, running } = looseEnds(log);
    return isDone && running === 0 ? certificateDraft(log, company) : null;
  });
  return draft ? (
    <SigningPage log={log} draft={draft} />
  ) : (
    <EndingPage log={log} onDone={(ending) => setDraft(certificateDraft(log, company, ending))} />
  );
}
