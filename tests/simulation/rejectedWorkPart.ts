// What people do on the Sync screen with rejected work.
import assert from "node:assert/strict";
import { isSame } from "@restoration/core/records/changedFields";
import { kindOf } from "@restoration/core/records/entities";
import { recordId } from "@restoration/core/records/fields";
import { describe } from "./History";
import { withTrueNames } from "./olderAppPart";

/** Marked first, since a kill may come straight after the commit. If it comes before, they are simply still queued. */
async function givingUp(saves, phone, work) {
  for (const save of saves) save.isGivenUp = true;
  await work();
  const queued = phone.queue().map(({ changeId }) => changeId);
  for (const save of saves) save.isGivenUp = !queued.includes(save.changeId);
}

/** A move gives new ids, wherever in a field they lie. */
const withoutIds = (fields) =>
  JSON.parse(JSON.stringify(fields), (_name, value) => (recordId.safeParse(value).success ? null : value));

const contentOf = (fields) => Object.entries(withoutIds(fields)).filter(([, value]) => value !== null);

/** A chamber or a point may be joined to one that the job has. All else must be saved again as it was. */
function checkMoved({ saves: journal }, phone, jobId, moved, made) {
  const isPlace = ({ entity }) => entity === "chamber" || entity === "readingPoint";
  for (const save of moved.filter((each) => each.creates && !each.automatic && !isPlace(each))) {
    const content = contentOf(withTrueNames(save.fields));
    const isCopy = ({ entity, fields }) =>
      entity === save.entity &&
      content.every(([name, value]) => isSame(withoutIds({ ...kindOf(entity).defaults, ...fields })[name], value));
    // A colleague's phone held the same lost row, and has moved it here.
    const isColleaguesCopy = (it) =>
      it.phone !== phone && it.jobId === jobId && it.id !== save.id && it.updatedAt === save.updatedAt && isCopy(it);
    if (save.isSetAside && journal.some(isColleaguesCopy)) continue;
    const copies = made.filter(isCopy);
    assert(copies.length > 0, `${describe(save)} was lost in a move`);
    if (save.entity !== "reading") continue;
    const goals = journal.flatMap(({ id, fields }) => (id === save.fields.pointId ? (fields.dryGoal ?? []) : []));
    const hasOwnGoal = ({ fields }) => goals.includes(phone.find(fields.pointId)?.dryGoal);
    assert(copies.some(hasOwnGoal), `${describe(save)} was moved to a point with another dry goal`);
  }
}

async function moveWork(world, phone, { sequences }, saves) {
  const { dice } = world;
  const { access, sync } = phone.workspace;
  const job = dice.pick(phone.liveJobs().filter((each) => access.forJob(each).canEdit));
  const log = job && (await phone.logOf(job.id));
  if (!log || !sync.state.getState().pullComplete) return;
  const chamberId = dice.chance(0.5) ? dice.pick(log.chambers)?.id : undefined;
  const from = world.saves.length;
  await givingUp(saves, phone, () =>
    sync.move(sequences, { jobId: job.id, chamberId }).catch((error) => {
      if (error.code !== "app_outdated" || !phone.isBehind) throw error;
    }),
  );
  const made = world.saves.slice(from).filter((save) => save.phone === phone);
  checkMoved(
    world,
    phone,
    job.id,
    saves.filter(({ isGivenUp }) => isGivenUp),
    made,
  );
}

const bySync =
  (method) =>
  (_world, phone, { sequences }, saves) =>
    givingUp(saves, phone, () => phone.workspace.sync[method](sequences));

const answers = {
  "retry of rejected work": {
    weight: 2,
    isOffered: ({ deletion }) => !deletion,
    run: (_world, { workspace }, { sequences }) => workspace.sync.retry(sequences),
  },
  "discard of rejected work": { weight: 1, run: bySync("discard") },
  "move of rejected work": { weight: 8, isOffered: ({ canMove }) => canMove, run: moveWork },
  "deletion asked for again": { weight: 3, isOffered: ({ deletion }) => deletion, run: bySync("deleteAnyway") },
};

async function answer(world, phone) {
  const group = world.dice.pick(await phone.rejectedGroups());
  if (!group) return;
  const offered = Object.entries(answers).filter(([, { isOffered }]) => !isOffered || isOffered(group));
  const chosen = world.dice.weighted(Object.fromEntries(offered));
  const saves = world.saves.filter((save) => save.phone === phone && group.sequences.includes(save.sequence));
  world.tally(chosen);
  await answers[chosen].run(world, phone, group, saves);
}

export const rejectedWorkPart = {
  actions: {
    "answers rejected work": {
      weight: 25,
      isPossible: (_world, { workspace }) => workspace.sync.state.getState().rejectedCount > 0,
      run: answer,
    },
  },
};
