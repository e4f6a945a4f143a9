// The strip under a job's header: why it is locked, or that it soon will be.
import { useNavigation } from "@react-navigation/native";
import type { Job } from "@restoration/core/records/job";
import { countOf } from "@restoration/core/records/labels";
import { Notice } from "@/components/shared/Notice";
import { Clock, Lock } from "@/constants/icons";
import { useAccess, useJobAccess } from "@/hooks/useJobAccess";

/** From this many days before editing ends, the user is warned. */
export const warningDays = 3;

export function LockBanner({ job }: { job: Job }) {
  const navigation = useNavigation();
  const { lockReason, daysLeft } = useJobAccess(job);
  const clockWarning = useAccess((access) => access.clockWarning());
  const renewalFailed = useAccess((access) => access.state.getState().entitlement.renewalFailed);
  const onPress = () => navigation.navigate("Unlock", { jobId: job.id });
  const endsSoon = daysLeft !== null && (renewalFailed || daysLeft <= warningDays);

  return (
    <>
      <Notice strip tone="attention" icon={Lock} message={lockReason} action={{ label: "Unlock", onPress }} />
      {endsSoon && (
        <Notice
          strip
          icon={Clock}
          tone={renewalFailed ? "attention" : "neutral"}
          message={`${renewalFailed ? "The subscription's renewal failed. " : ""}Editing ends within ${countOf(daysLeft, "day")}.`}
          action={{ label: "See plans", onPress }}
        />
      )}
      <Notice strip icon={Clock} message={clockWarning} />
    </>
  );
}
