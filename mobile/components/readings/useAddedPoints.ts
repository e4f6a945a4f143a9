// Points typed one after another. Each is saved behind the typing, in order, so the form never waits or drops one.
import { newRecord } from "@restoration/core/drying/forms";
import { assembleJobLog, type JobLog } from "@restoration/core/records/jobLog";
import pLimit from "p-limit";
import { useState } from "react";
import { messageOfFailure } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import { haptics } from "@/platform/haptics";
import { addPlacedPoint, type PlacedPoint } from "@/services/drying/formEdits";

export function useAddedPoints(log: JobLog) {
  const { records } = useWorkspace();
  const save = useSaveEdits(log);
  const [{ inTurn, madeChambers }] = useState(() => ({ inTurn: pLimit(1), madeChambers: new Map<string, string>() }));
  const [lastSaved, setLastSaved] = useState<string>();
  const [failed, setFailed] = useState<{ name: string; message: string }[]>([]);

  async function store(point: PlacedPoint) {
    // The screen's log may not yet hold the point before this one, or the chamber that it made.
    const current = assembleJobLog(await records.ofJob(log.job.id)) ?? log;
    const isNewChamber = point.chamberId === newRecord;
    let chamberId = (isNewChamber && madeChambers.get(point.chamberName)) || point.chamberId;
    await save((context) => {
      const placed = addPlacedPoint({ ...context, log: current }, { ...point, chamberId });
      chamberId = placed.point.chamberId;
      return placed.edits;
    });
    if (isNewChamber) madeChambers.set(point.chamberName, chamberId);
    setFailed((earlier) => earlier.filter(({ name }) => name !== point.name));
    return chamberId;
  }

  return {
    lastSaved,
    problem: failed.map(({ name, message }) => `${name} was not saved. ${message}`).join("\n"),
    /** Throws what went wrong. */
    addLast: (point: PlacedPoint) => inTurn(store, point),
    settled: () => inTurn(() => undefined),
    /** Gives the point's chamber, or nothing if it was not saved. */
    async addAnother(point: PlacedPoint) {
      try {
        const chamberId = await inTurn(store, point);
        setLastSaved(point.name);
        haptics.saved();
        return chamberId;
      } catch (failure) {
        const message = messageOfFailure(failure);
        setFailed((earlier) => [...earlier.filter(({ name }) => name !== point.name), { name: point.name, message }]);
        haptics.failed();
        return undefined;
      }
    },
  };
}
