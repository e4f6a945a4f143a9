import type { Whereabouts } from "@restoration/core/drying/companyUnits";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { Arrivals } from "@/services/drying/equipmentEdits";
import { clashOf, describeClash } from "@/services/drying/placeKnownUnits";

/** Asks about units that are already running. Gives the clashes to settle, or nothing if the placing is called off. */
export function useClashQuestion(jobId: string) {
  const confirm = useConfirm();
  const { access } = useWorkspace();
  return async (running: readonly Whereabouts[], arrivals: Arrivals) => {
    const clashes = running.map((each) => clashOf(each, arrivals, jobId, (job) => access.forJob(job).canEdit));
    if (clashes.length === 0) return clashes;
    const has = (wanted: string) => clashes.some(({ remedy }) => remedy === wanted);
    const them = clashes.length === 1 ? "it" : "them";
    let settled = clashes;
    const leaveRunning = () => void (settled = clashes.filter(({ remedy }) => remedy !== "end"));
    const isConfirmed = await confirm({
      title: clashes.length === 1 ? "This unit is already running" : "These units are already running",
      message: clashes.map((clash) => describeClash(clash, jobId)).join("\n\n"),
      confirmLabel: has("end") ? `End ${them} there` : has("move") ? `Move ${them} here` : "Place anyway",
      alternative: has("end") ? { label: "Place anyway", onChosen: leaveRunning } : undefined,
    });
    return isConfirmed ? settled : undefined;
  };
}
