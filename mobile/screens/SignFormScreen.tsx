import type { JobLog } from "@restoration/core/records/jobLog";
import type { FormType } from "@restoration/core/records/signedForm";
import { authorizationDraft, certificateDraft } from "@restoration/core/signing/drafts";
import { looseEnds } from "@restoration/core/signing/findings";
import { useState } from "react";
import { JobScreen } from "@/components/readings/JobScreen";
import { EndingPage } from "@/components/signing/EndingPage";
import { SigningPage } from "@/components/signing/SigningPage";
import { useCompany } from "@/hooks/useCompany";
import type { ScreenProps } from "@/navigation/routes";

export function SignFormScreen({ route: { params } }: ScreenProps<"SignForm">) {
  return (
    <JobScreen jobId={params.jobId} title="Read and sign" needsWholeJob={params.type === "certificate"}>
      {(log) => <Signing log={log} type={params.type} />}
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
