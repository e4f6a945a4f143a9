import { phoneTimeZone } from "@restoration/core/drying/calendar";
import type { JobLog } from "@restoration/core/records/jobLog";
import { LockBanner } from "@/components/billing/LockBanner";
import { JobForm } from "@/components/jobs/JobForm";
import { useSameJobQuestion } from "@/components/jobs/useSameJobQuestion";
import { useSaveWithStatus } from "@/components/jobs/useSetStatus";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Page } from "@/components/shared/Page";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useJobLog } from "@/hooks/useJobLog";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";
import { addJob, changeJob } from "@/services/jobs/jobEdits";

type Props = ScreenProps<"JobForm">;
type Editing = { atClaim?: boolean; onDone: () => void };

export function JobFormScreen({ navigation, route }: Props) {
  const { jobId, atClaim } = route.params ?? {};
  return jobId ? <StoredJob {...{ jobId, atClaim }} onDone={navigation.goBack} /> : <NewJob navigation={navigation} />;
}

function NewJob({ navigation }: Pick<Props, "navigation">) {
  const { newId } = useWorkspace();
  const save = useSaveEdits();
  const askIfRepeated = useSameJobQuestion();
  return (
    <JobForm
      onBack={navigation.goBack}
      onSave={async (details) => {
        const answer = await askIfRepeated(details);
        if (typeof answer === "string") return navigation.replace("JobDetail", { jobId: answer });
        if (!answer) return false;
        const jobId = newId();
        await save((context) => addJob(context, details, jobId, details.timeZone !== phoneTimeZone()));
        // The list starts afresh underneath, so that no other tab or search hides the new job on the way back.
        return navigation.reset({
          index: 1,
          routes: [
            { name: "Jobs", params: { status: details.status } },
            { name: "JobDetail", params: { jobId } },
          ],
        });
      }}
    />
  );
}

function StoredJob({ jobId, atClaim, onDone }: Editing & { jobId: string }) {
  const log = useJobLog(jobId);
  if (log) return <EditJob {...{ log, atClaim, onDone }} />;
  return (
    <Page header={<Header title="Edit job" onBack={onDone} />}>
      <Loading />
    </Page>
  );
}

function EditJob({ log, atClaim, onDone }: Editing & { log: JobLog }) {
  const { job } = log;
  const save = useSaveWithStatus(log);
  const { lockReason } = useJobAccess(job);
  return (
    <JobForm
      job={job}
      atClaim={atClaim}
      // Unlock opens over the form, so what was typed before a lock came can still be saved afterwards.
      banner={<LockBanner job={job} />}
      blockedReason={lockReason && "Unlock the job to save. What you typed stays here."}
      onBack={onDone}
      onSave={async (details, startedFrom) => {
        const outcome = await save(details.status, (context) => changeJob(context, details, startedFrom));
        return outcome !== false && onDone();
      }}
    />
  );
}
