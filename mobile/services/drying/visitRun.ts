// One visit to one job. Keys act at once; what they enter is stored behind them, in order, with the visit's place.
import { planVisit } from "@restoration/core/drying/visitPlan";
import { AppError } from "@restoration/core/protocol/errors";
import { toInstant } from "@restoration/core/records/fields";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { withPicked, type EditContext } from "../editContext";
import type { ServiceBase } from "../ports";
import type { RecordStore } from "../records/RecordStore";
import type { SyncService } from "../sync/createSyncService";
import { enteredAfterwards, enterStep, finishVisit, isStanding, startVisit, type Visited } from "./visitEdits";
import { hasLapsed, visitMemory, visitUnderWay } from "./visitMemory";
import { openingState } from "./visitOpening";
import {
  answerYes,
  followPlan,
  goToStep,
  pressNext,
  pressSkip,
  previousStep,
  typeKey,
  type VisitState,
} from "./visitState";

type Dependencies = Pick<ServiceBase, "clock" | "database" | "newId" | "reportError"> & {
  records: RecordStore;
  sync: Pick<SyncService, "state">;
};

const notSaved = "That was not saved. Check that the phone has free space, then try again.";
const doubleTapMs = 400;

const readingsIn = ({ taken }: VisitState) => Object.values(taken).flatMap((reading) => reading ?? []);

/** `pastId` names a visit whose readings are entered afterwards, all at its start. */
export async function openVisit(dependencies: Dependencies, opened: Visited, pastId?: string) {
  const { clock, database, records, sync, newId, reportError } = dependencies;
  let visited = opened;
  const memory = visitMemory(pastId ?? opened.log.job.id);
  const past = pastId ? await records.find("visit", pastId) : undefined;
  const remembered = await database.read((db) => (past ? memory.read(db) : visitUnderWay(db, opened.log, clock.now())));
  let visit = past ?? opened.log.visits.find(({ id }) => id === remembered?.visitId);
  let visitId = visit?.id ?? null;
  let movedAt = clock.now();
  let isNoted = remembered?.isNoted ?? false;

  const state = createStore(() => openingState(opened, remembered, past));
  let recordIds = Object.fromEntries(
    Object.entries(state.getState().taken).flatMap(([key, reading]) => (reading ? [[key, reading.id]] : [])),
  );
  const unsubscribe = records.subscribe((changed) => {
    const stepKeys = new Map(Object.entries(recordIds).map(([stepKey, id]) => [id, stepKey]));
    const ours: VisitState["taken"] = {};
    for (const record of changed) {
      const stepKey = stepKeys.get(record.id);
      if (record.entity === "visit" && record.id === visitId) visit = record.deletedAt ? undefined : record;
      if (stepKey && (record.entity === "reading" || record.entity === "airReading")) {
        ours[stepKey] = record.deletedAt ? undefined : record;
      }
    }
    if (Object.keys(ours).length > 0) state.setState((now) => ({ taken: { ...now.taken, ...ours } }));
  });
  const editContext = (): EditContext => ({ ...visited, now: clock.now(), newId });

  function editsFor(now: VisitState) {
    const context = editContext();
    // A point deleted while its value waited would refuse the whole save.
    const standing = now.unsaved.filter(({ step }) => isStanding(context.log, step));
    const entries = [...new Map(standing.map((entry) => [entry.step.key, entry])).values()];
    if (entries.length === 0) return [];
    const id = (visitId = visit?.id ?? newId());
    const edits = visit ? [] : startVisit(context, id, entries, readingsIn(now));
    for (const entry of entries) {
      const made = enterStep(context, id, entry, now.taken[entry.step.key]);
      if (made[0]) recordIds = { ...recordIds, [entry.step.key]: made[0].id };
      edits.push(...made);
    }
    if (!past) return edits;
    return withPicked(isNoted ? edits : [...edits, enteredAfterwards(context, past)], [past.startedAt]);
  }

  /** The place is stored with the values that led to it, so a kill never leaves one without the other. */
  async function store() {
    const now = state.getState();
    const { unsaved, stepKey, field, tempUnit, drafts } = now;
    const before = recordIds;
    const edits = editsFor(now);
    const place = {
      visitId,
      touchedAt: movedAt,
      stepKey,
      field,
      tempUnit,
      drafts,
      recordIds,
      isNoted: isNoted || edits.length > 0,
    };
    try {
      await database.write(async (tx) => {
        if (edits.length > 0) await records.saveWithin(tx, edits);
        await memory.write(tx.db, place);
      });
      isNoted = place.isNoted;
      state.setState((then) => ({ unsaved: then.unsaved.filter((entry) => !unsaved.includes(entry)), failure: null }));
    } catch (error) {
      recordIds = before;
      if (!(error instanceof AppError)) reportError(error);
      state.setState({ failure: error instanceof AppError ? error.message : notSaved });
    }
  }

  const inTurn = pLimit(1);
  let finished = false;
  const storeInTurn = () => inTurn(() => (finished ? undefined : store()));
  const isUntouched = () => Object.keys({ ...recordIds, ...state.getState().drafts }).length === 0;
  const phoneTime = () => ({ now: clock.now(), serverOffsetMs: sync.state.getState().serverOffsetMs });
  const isOver = () => !past && hasLapsed(visit, movedAt, phoneTime(), visited.log.job.timeZone);

  /** The screen can be left open overnight. Says whether a new visit began. */
  function restartIfOver() {
    if (!isOver() || isUntouched() || state.getState().unsaved.length > 0) return false;
    [visit, visitId, recordIds, movedAt] = [undefined, null, {}, clock.now()];
    state.setState({ ...openingState(visited), restarted: true });
    void storeInTurn();
    return true;
  }

  /** A key that finds its visit over is dropped: it was meant for a step that is no longer on screen. */
  function press(change: (now: VisitState) => Partial<VisitState>) {
    if (state.getState().failure || restartIfOver()) return;
    movedAt = clock.now();
    state.setState((now) => ({ question: null, ...change(now) }));
  }
  function move(change: Parameters<typeof press>[0]) {
    press(change);
    if (!state.getState().failure) void storeInTurn();
  }
  const takenAt = () => past?.startedAt ?? toInstant(clock.now());

  return {
    state,
    restartIfOver,
    type: (key: string) => press((now) => typeKey(now, key)),
    focus: (field: number) => press(() => ({ field, problem: null })),
    switchUnit: () => move(({ tempUnit }) => ({ tempUnit: tempUnit === "C" ? "F" : "C", problem: null })),
    next: () => move((now) => pressNext(now, takenAt(), visited.log)),
    answerYes: () => move((now) => answerYes(now, takenAt())),
    skip() {
      if (state.getState().justSkipped) return;
      move((now) => ({ ...pressSkip(now), justSkipped: true }));
      clock.schedule(doubleTapMs, () => state.setState({ justSkipped: false }));
    },
    back: () => move((now) => goToStep(now, previousStep(now)?.key ?? now.stepKey)),
    goTo: (stepKey: string | null) => move((now) => goToStep(now, stepKey)),
    /** Resolves once everything entered so far has been tried. */
    flush: storeInTurn,

    follow(next: Visited) {
      const { log } = next;
      const replanned = (["chambers", "points", "equipment"] as const).some((list) => log[list] !== visited.log[list]);
      visited = next;
      if (replanned) state.setState((now) => followPlan(now, planVisit(log, past?.startedAt), log));
    },

    /** A locked job takes no edit, but its visit can still be left. */
    async finish(canEdit: boolean) {
      await storeInTurn();
      const now = state.getState();
      if (now.failure) throw new AppError("conflict", now.failure);
      const made = canEdit && !past && !isOver() ? readingsIn(now) : [];
      await database.write(async (tx) => {
        if (made.length > 0) await records.saveWithin(tx, finishVisit(editContext(), visit, made));
        await memory.clear(tx.db);
      });
      finished = true;
    },

    /** Keeps what is half typed. A visit in which nothing was typed is forgotten. */
    async close() {
      await storeInTurn();
      unsubscribe();
      if (isUntouched()) await database.write(({ db }) => memory.clear(db));
    },
  };
}

export type VisitRun = Awaited<ReturnType<typeof openVisit>>;
