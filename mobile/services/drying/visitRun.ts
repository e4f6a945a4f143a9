// One visit to one job. Keys act at once; what they enter is stored behind them, in order, with the visit's place.
import { planVisit } from "@restoration/core/drying/visitPlan";
import { AppError } from "@restoration/core/protocol/errors";
import type { SyncedRecord } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { EditContext } from "../editContext";
import type { ServiceBase } from "../ports";
import type { RecordStore } from "../records/RecordStore";
import { enterStep, visitFinished, visitStarted, type Taken, type VisitEntry } from "./visitEdits";
import { isSameVisit, visitMemory, visitUnderWay } from "./visitMemory";
import { followPlan, goToStep, leaveStep, pressNext, previousStep, typeKey, type VisitState } from "./visitState";

type Dependencies = Pick<ServiceBase, "clock" | "database" | "newId" | "reportError"> & { records: RecordStore };
type Visited = Pick<EditContext, "log" | "company">;

const notSaved = "That was not saved. Check that the phone has free space, then try again.";

const isTaken = (record: SyncedRecord): record is Taken =>
  record.entity === "reading" || record.entity === "airReading";

function takenBySteps(recordIds: Record<string, string>, records: readonly SyncedRecord[]) {
  const stepKeys = new Map(Object.entries(recordIds).map(([stepKey, id]) => [id, stepKey]));
  const taken: VisitState["taken"] = {};
  for (const record of records) {
    const stepKey = stepKeys.get(record.id);
    if (stepKey !== undefined && isTaken(record)) taken[stepKey] = record.deletedAt ? undefined : record;
  }
  return taken;
}

export async function openVisit({ clock, database, records, newId, reportError }: Dependencies, opened: Visited) {
  let visited = opened;
  const { job, readings, airReadings } = opened.log;
  const memory = visitMemory(job.id);
  const remembered = await database.read((db) => visitUnderWay(db, job, clock.now()));
  let movedAt = clock.now();
  let recordIds = remembered?.recordIds ?? {};

  const steps = planVisit(opened.log);
  const taken = takenBySteps(recordIds, [...readings, ...airReadings]);
  const resumes = remembered && (remembered.stepKey === null || steps.some(({ key }) => key === remembered.stepKey));
  const state = createStore<VisitState>(() => ({
    steps,
    taken,
    stepKey: resumes ? remembered.stepKey : (steps.find(({ key }) => !taken[key])?.key ?? null),
    field: resumes ? remembered.field : 0,
    drafts: remembered?.drafts ?? {},
    tempUnit: remembered?.tempUnit ?? opened.company.tempUnit,
    withdrawn: false,
    unsaved: [],
    problem: null,
    failure: null,
  }));
  const unsubscribe = records.subscribe((changed) => {
    const ours = takenBySteps(recordIds, changed);
    if (Object.keys(ours).length > 0) state.setState({ taken: { ...state.getState().taken, ...ours } });
  });
  const editContext = (): EditContext => ({ ...visited, now: clock.now(), newId });

  /** The place is stored with the values that led to it, so a kill never leaves one without the other. */
  async function store() {
    const { unsaved, taken, stepKey, field, tempUnit, drafts } = state.getState();
    const context = editContext();
    const before = recordIds;
    const edits = unsaved.length > 0 && Object.keys(before).length === 0 ? [visitStarted(context)] : [];
    for (const entry of latestOfEachStep(unsaved)) {
      const made = enterStep(context, entry, taken[entry.step.key]);
      if (made[0]) recordIds = { ...recordIds, [entry.step.key]: made[0].id };
      edits.push(...made);
    }
    try {
      await database.write(async (tx) => {
        if (edits.length > 0) await records.saveWithin(tx, edits);
        await memory.write(tx.db, { touchedAt: movedAt, stepKey, field, tempUnit, drafts, recordIds });
      });
      state.setState((now) => ({ unsaved: now.unsaved.filter((entry) => !unsaved.includes(entry)), failure: null }));
    } catch (error) {
      recordIds = before;
      if (!(error instanceof AppError)) reportError(error);
      state.setState({ failure: error instanceof AppError ? error.message : notSaved });
    }
  }

  /** A point deleted while its value waited would refuse the whole save. */
  function latestOfEachStep(entries: VisitEntry[]) {
    const { chambers, points } = visited.log;
    const exists = ({ step }: VisitEntry) =>
      step.kind === "point"
        ? points.some(({ id }) => id === step.point.id)
        : !step.chamber || chambers.some(({ id }) => id === step.chamber?.id);
    return new Map(entries.filter(exists).map((entry) => [entry.step.key, entry])).values();
  }

  const inTurn = pLimit(1);
  let finished = false;
  const storeInTurn = () => inTurn(() => (finished ? undefined : store()));
  function move(change: (now: VisitState) => Partial<VisitState>) {
    if (state.getState().failure) return;
    // The screen can be left open overnight.
    if (!isSameVisit(movedAt, clock.now(), job.timeZone)) {
      recordIds = {};
      state.setState({ taken: {} });
    }
    movedAt = clock.now();
    state.setState(change);
    void storeInTurn();
  }

  return {
    state,
    type: (key: string) => state.setState((now) => (now.failure ? now : typeKey(now, key))),
    focus: (field: number) => state.setState({ field, problem: null }),
    switchUnit: () => move(({ tempUnit }) => ({ tempUnit: tempUnit === "C" ? "F" : "C", problem: null })),
    next: () => move((now) => pressNext(now, toInstant(clock.now()))),
    skip: () => move(leaveStep),
    back: () => move((now) => goToStep(now, previousStep(now)?.key ?? now.stepKey)),
    goTo: (stepKey: string | null) => move((now) => goToStep(now, stepKey)),
    /** Resolves once everything entered so far has been tried. */
    flush: storeInTurn,

    follow(next: Visited) {
      const replanned = (["chambers", "points", "equipment"] as const).some(
        (list) => next.log[list] !== visited.log[list],
      );
      visited = next;
      if (replanned) state.setState((now) => followPlan(now, planVisit(next.log)));
    },

    /** A locked job takes no Activity entry, but its visit can still be ended. */
    async finish(canEdit: boolean) {
      await storeInTurn();
      const { failure, taken } = state.getState();
      if (failure) throw new AppError("conflict", failure);
      const made = Object.values(taken).flatMap((reading) => reading ?? []);
      await database.write(async (tx) => {
        if (canEdit && made.length > 0) await records.saveWithin(tx, [visitFinished(editContext(), made)]);
        await memory.clear(tx.db);
      });
      finished = true;
    },

    /** Keeps what is half typed. A visit in which nothing was typed is forgotten. */
    async close() {
      await storeInTurn();
      unsubscribe();
      const untouched = Object.keys({ ...recordIds, ...state.getState().drafts }).length === 0;
      if (untouched) await database.write(({ db }) => memory.clear(db));
    },
  };
}

export type VisitRun = Awaited<ReturnType<typeof openVisit>>;
