import { StackActions, useNavigation } from "@react-navigation/native";
import { dayOf } from "@restoration/core/drying/calendar";
import type { Fix } from "@restoration/core/drying/checks/check";
import { airStepKey } from "@restoration/core/drying/visitPlan";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useNow } from "@/hooks/useNow";
import type { JobTabRoutes } from "@/navigation/routes";

/** A visit that is under way takes a missing reading on its own keypad. */
export interface VisitUnderWay {
  id: string | null | undefined;
  /** One that is entered afterwards takes only its own air. */
  isPast: boolean;
  goTo(stepKey: string): void;
}

/** Opens the place where a fact is put right. */
export function useFix({ job, chambers }: JobLog, visit?: VisitUnderWay) {
  const navigation = useNavigation();
  const now = useNow();
  const jobId = job.id;
  const isOnSite = visit?.isPast === false;
  const openTab = (screen: keyof JobTabRoutes) =>
    navigation.dispatch(StackActions.popTo("JobDetail", { jobId, screen }));
  const goToAir = () => visit?.goTo(airStepKey("chamber", chambers[0]?.id));

  return (fix: Fix) => {
    switch (fix.to) {
      case "reading":
        return isOnSite ? visit.goTo(fix.pointId) : navigation.navigate("ReadingForm", { jobId, pointId: fix.pointId });
      case "pastVisit":
        if (fix.day !== dayOf(now, job.timeZone)) return navigation.navigate("VisitForm", { jobId, day: fix.day });
        return isOnSite ? goToAir() : navigation.dispatch(StackActions.push("Visit", { jobId }));
      case "air":
        if (!fix.visitId) return navigation.navigate("ReadingForm", { jobId, readingId: fix.readingId });
        if (fix.visitId === visit?.id) return goToAir();
        return navigation.dispatch(StackActions.push("Visit", { jobId, pastId: fix.visitId }));
      case "point":
        return navigation.navigate("PointForm", { jobId, pointId: fix.pointId });
      case "map":
        return navigation.navigate("Room", { jobId, roomId: fix.roomId });
      case "tearOut":
        return navigation.navigate("WorkForm", { jobId, pointId: fix.pointId });
      case "work":
        return navigation.navigate("WorkForm", { jobId, workId: fix.workId });
      case "form":
        return navigation.navigate("Forms", { jobId, type: fix.type });
      case "chambers":
        return openTab("Chambers");
      case "photos":
        return openTab("Photos");
      case "claim":
        return navigation.navigate("JobForm", { jobId, atClaim: true });
    }
  };
}
