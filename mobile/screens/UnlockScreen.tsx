// Unlock / Plans, for one job or, from Settings, for the company.
import type { JobLog } from "@restoration/core/records/jobLog";
import { OwnerPlans } from "@/components/billing/OwnerPlans";
import { TechnicianPlans } from "@/components/billing/TechnicianPlans";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { useJobLogState } from "@/hooks/useJobLog";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";

function RolePlans({ log, onBack }: { log?: JobLog; onBack: () => void }) {
  const Plans = useWorkspace().identity.role === "owner" ? OwnerPlans : TechnicianPlans;
  const title = log ? "Unlock" : "Plans and purchases";
  return <Plans log={log} header={<Header title={title} subtitle={log?.job.clientName} onBack={onBack} />} />;
}

function JobPlans({ jobId, onBack }: { jobId: string; onBack: () => void }) {
  const { log, gone } = useJobLogState(jobId);
  return log || gone ? <RolePlans log={log} onBack={onBack} /> : <Loading />;
}

export function UnlockScreen({ navigation, route }: ScreenProps<"Unlock">) {
  const jobId = route.params?.jobId;
  return jobId ? <JobPlans jobId={jobId} onBack={navigation.goBack} /> : <RolePlans onBack={navigation.goBack} />;
}
