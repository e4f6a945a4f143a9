// New points are saved behind the typing, in order, so the form never waits or drops one.
import { newRecord } from "@restoration/core/drying/forms";
import { pointLabel, standInName } from "@restoration/core/drying/points";
import { assembleJobLog, type JobLog } from "@restoration/core/records/jobLog";
import pLimit from "p-limit";
import { useState } from "react";
import { messageOfFailure } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import { haptics } from "@/platform/haptics";
import { addPlacedPoint, type PlacedPoint } from "@/services/drying/formEdits";

export function usePointSaves(log: JobLog) {
  const { records } = useWorkspace();
  const save = useSaveEdits(log);
  const [{ inTurn, madeChambers, saving }] = useState(() => ({
    inTurn: pLimit(1),
    madeChambers: new Map<string, string>(),
    saving: new Set<Promise<unknown>>(),
  }));
  const [lastSaved, setLastSaved] = useState<{ id: string; chamberId: string; title: string }>();
  const [failed, setFailed] = useState<{ name: string; message: string }[]>([]);
  const nameOf = ({ name, material }: PlacedPoint) => name || standInName(material);
  const failedBut = (earlier: typeof failed, point: PlacedPoint) =>
    earlier.filter(({ name }) => name !== nameOf(point));

  async function store(point: PlacedPoint) {
    // The screen's log may not yet hold the point before this one, or the chamber that it made.
    const current = assembleJobLog(await records.ofJob(log.job.id)) ?? log;
    const isNewChamber = point.chamberId === newRecord;
    let placed = { id: "", chamberId: (isNewChamber && madeChambers.get(point.chamberName)) || point.chamberId };
    await save((context) => {
      const added = addPlacedPoint({ ...context, log: current }, { ...point, chamberId: placed.chamberId });
      placed = added.point;
      return added.edits;
    });
    if (isNewChamber) madeChambers.set(point.chamberName, placed.chamberId);
    setFailed((earlier) => failedBut(earlier, point));
    return { ...placed, title: point.name || pointLabel(current, { id: placed.id, name: nameOf(point) }) };
  }

  return {
    lastSaved,
    problem: failed.map(({ name, message }) => `${name} was not saved. ${message}`).join("\n"),
    /** Throws what went wrong. */
    addLast: (point: PlacedPoint) => inTurn(store, point),
    /** Whether those still being saved all were. */
    settled: async () => (await Promise.allSettled(saving)).every(({ status }) => status === "fulfilled"),
    /** Gives the point's chamber, or nothing if it was not saved. */
    async addAnother(point: PlacedPoint) {
      const storing = inTurn(store, point);
      saving.add(storing);
      try {
        const saved = await storing;
        setLastSaved(saved);
        haptics.saved();
        return saved.chamberId;
      } catch (failure) {
        const message = messageOfFailure(failure);
        setFailed((earlier) => [...failedBut(earlier, point), { name: nameOf(point), message }]);
        haptics.failed();
        return undefined;
      } finally {
        saving.delete(storing);
      }
    },
  };
}
