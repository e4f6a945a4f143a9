import { useFocusEffect } from "@react-navigation/native";
import { AppError } from "@restoration/core/protocol/errors";
import type { JobLog } from "@restoration/core/records/jobLog";
import { use, useCallback, useState } from "react";
import { CompanyContext } from "@/hooks/useCompany";
import { useNow } from "@/hooks/useNow";
import { useIsArriving } from "@/hooks/useSyncState";
import { useWorkspace } from "@/hooks/useWorkspace";
import { reportError } from "@/platform/crashReports";
import type { Freshness } from "@/services/reports/freshness";

/** Of the newest report. It takes laying the whole report out, so it is worked out only while the tab is in view. */
export function useFreshness(log: JobLog, latestId: string | undefined) {
  const { reports } = useWorkspace();
  const company = use(CompanyContext);
  const isArriving = useIsArriving(log.job.id);
  const now = useNow();
  const [known, setKnown] = useState<{ latestId: string; freshness: Freshness }>();

  useFocusEffect(
    useCallback(() => {
      if (!latestId) return;
      let isWanted = true;
      reports.freshness(log.job.id).then(
        (freshness) => isWanted && setKnown({ latestId, freshness }),
        // A job that has just been deleted is about to leave the screen.
        (error: unknown) => error instanceof AppError || reportError(error),
      );
      return () => void (isWanted = false);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- The service reads all of these for itself.
    }, [reports, log, company, now, isArriving, latestId]),
  );

  return known?.latestId === latestId ? known?.freshness : undefined;
}
