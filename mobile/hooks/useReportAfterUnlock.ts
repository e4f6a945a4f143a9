import { useIsFocused, useNavigation } from "@react-navigation/native";
import { hasOneOffUnlock } from "@restoration/core/access/jobAccess";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useCallback, useEffect, useRef } from "react";
import type { ScreenProps } from "@/navigation/routes";

/**
 * Goes on to the report once the job takes an unlock. It watches the job and not the button, because a payment can
 * be approved or confirmed long after the tap.
 */
export function useReportAfterUnlock(log: JobLog | undefined, idle: boolean) {
  const navigation = useNavigation<ScreenProps<"Unlock">["navigation"]>();
  const focused = useIsFocused();
  const jobId = log?.job.id;
  const unlocked = log && hasOneOffUnlock(log.job);
  const awaited = useRef(false);

  const openReport = useCallback(
    (generate: boolean) => jobId && navigation.popTo("JobDetail", { jobId, screen: "Report", params: { generate } }),
    [navigation, jobId],
  );

  useEffect(() => {
    if (unlocked === false) awaited.current = true;
    if (!unlocked || !awaited.current || !idle || !focused) return;
    awaited.current = false;
    openReport(true);
  }, [unlocked, idle, focused, openReport]);

  return openReport;
}
