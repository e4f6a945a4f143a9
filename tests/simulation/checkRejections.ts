// Each rejection must have had the cause that it named, and each that remains must be on the Sync screen.
import assert from "node:assert/strict";
import { accessTime } from "@restoration/core/access/entitlement";
import { isSame } from "@restoration/core/records/changedFields";
import { kindOf, withDefaults } from "@restoration/core/records/entities";
import { lookupIn, referencesOf } from "@restoration/core/records/lineage";
import { clockSlackMs, describe, writtenFields } from "./History";

/** The rules of editing, stated apart from the product's. `checkPurchases` holds the periods to the store's books. */
function isLocked(job, entitlement, realTime) {
  const now = new Date(accessTime(realTime, entitlement)).toISOString();
  const createdAt = new Date(accessTime(Date.parse(job.createdAt), entitlement)).toISOString();
  if (entitlement.periods.some(({ from, until }) => from <= now && now < until)) return false;
  if (job.unlockType !== "none") return now >= job.editUntil;
  return entitlement.periods.some(({ until }) => createdAt < until && until <= now);
}

function hadLock({ transcript }, { jobId, timing }, { at, entitlement }) {
  const whenMade = timing.knewTime ? [-clockSlackMs, 0, clockSlackMs].map((ms) => timing.at + ms) : [at];
  return transcript
    .formsOf(jobId)
    .some(
      (job) =>
        job.createdAt && isLocked(job, entitlement, at) && whenMade.some((time) => isLocked(job, entitlement, time)),
    );
}

/** Two edits that are each allowed can break a rule together, such as a removal before a placement. */
function brokeRule({ transcript }, save) {
  const { problem, fixed = [], times = {} } = kindOf(save.entity);
  if (problem && !save.timing.isExact && writtenFields(save).some((name) => name in times)) return true;
  const liveForms = (id) =>
    transcript
      .formsOf(id)
      .filter(({ deletedAt }) => !deletedAt)
      .map(withDefaults);
  const parts = [save.fields, ...writtenFields(save).map((name) => ({ [name]: save.fields[name] }))];

  return (save.creates ? [kindOf(save.entity).defaults] : liveForms(save.id)).some((held) =>
    (save.creates ? [save.fields] : parts).some((fields) => {
      if (fixed.some((name) => name in fields && held[name] != null && !isSame(held[name], fields[name])))
        return !save.creates;
      const record = { id: save.id, jobId: save.jobId, ...held, ...fields };
      return [undefined, ...referencesOf(record).flatMap(liveForms)].some((form) =>
        problem?.(
          record,
          lookupIn((id) => (id === form?.id ? form : liveForms(id).at(-1))),
        ),
      );
    }),
  );
}

/**
 * The server had a colleague's work on the record or under it: newer than the deleting phone's last sync, yet to reach
 * it, or of a kind that its app cannot show.
 */
const metUnseenWork = (history, deletion, { at }) =>
  history.saves.some(
    (save) =>
      save.phone !== deletion.phone &&
      history.transcript.verdictsOn(save).some((it) => it.outcome === "applied" && it.at <= at) &&
      history.lineageOf(save.id).includes(deletion.id) &&
      (history.restoredAt.length > 0 ||
        !deletion.held.has(save.id) ||
        deletion.unreadableIds.includes(save.id) ||
        history.transcript.verdictsOn(save)[0].at >= (deletion.clock?.serverTime ?? 0) - clockSlackMs),
  );

const deletesFormPage = ({ saves }, { id, fields }) =>
  fields.deletedAt && saves.some((save) => save.entity === "signedForm" && save.fields.photoIds?.includes(id));

function hadCause(history, save, verdict) {
  const { code, causeId, at } = verdict;
  const { transcript } = history;
  const isNamed = [save.id, ...referencesOf(save.fields)].flatMap((id) => history.lineageOf(id)).includes(causeId);
  const creation = history.savesTo(causeId).find(({ creates }) => creates);
  const hadArrived = creation && transcript.verdictsOn(creation).some((it) => it.outcome === "applied" && it.at < at);
  switch (code) {
    case "deleted":
      return isNamed && history.deletionsOver(causeId).length > 0;
    case "not_found":
      return isNamed && (!hadArrived || history.restoredAt.some((time) => time <= at));
    case "job_locked":
      return hadLock(history, save, verdict) && !kindOf(save.entity).passesLock?.(save.fields);
    case "unseen_work":
      return metUnseenWork(history, save, verdict);
    case "invalid":
      return brokeRule(history, save) || deletesFormPage(history, save);
    default:
      return false;
  }
}

function isStillBarred(history, visible, { phone }, entry) {
  const { entitlement } = phone.workspace.access.state.getState();
  const job = visible.get(entry.jobId);
  if (entry.code === "job_locked") return job && isLocked(job, entitlement, Date.parse(entitlement.lastVerifiedAt));
  if (entry.code === "not_found") return !visible.has(entry.causeId);
  return entry.code !== "deleted" || history.deletionsOver(entry.causeId).length > 0;
}

export async function checkRejections(history, visible, phones) {
  for (const save of history.saves) {
    const sharesVerdict = save.tellsOf.length > 0;
    for (const verdict of history.transcript.verdictsOn(save)) {
      if (verdict.outcome !== "rejected" || sharesVerdict) continue;
      assert(hadCause(history, save, verdict), `${describe(save)} was rejected without cause: ${verdict.reason}`);
    }
    // The server takes back every row that a restore lost, unless a deletion and unseen work have met.
    assert(
      !save.isSetAside || ["deleted", "unseen_work"].includes(save.code),
      `${describe(save)} was set aside: ${save.reason}`,
    );
    const entry = history.queued(save);
    if (entry && !sharesVerdict) {
      assert(isStillBarred(history, visible, save, entry), `${describe(save)} is still held back: ${entry.reason}`);
    }
  }
  for (const phone of phones) {
    const listed = (await phone.rejectedGroups()).flatMap(({ sequences }) => sequences);
    const own = phone.queue().filter(({ automatic }) => !automatic);
    assert.deepEqual(
      own.filter(({ sequence }) => !listed.includes(sequence)),
      [],
      `${phone.name} does not list its rejected changes`,
    );
    assert(
      own.length === 0 || phone.workspace.sync.state.getState().rejectedCount > 0,
      `${phone.name} shows no rejections`,
    );
  }
}
