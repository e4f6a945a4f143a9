// Each save must be visible, replaced by a later one, deleted by someone who had seen it, or shown as rejected.
import assert from "node:assert/strict";
import { jobIdOf, kindOf } from "@restoration/core/records/entities";
import { describe } from "./History";
import { withTrueNames } from "./olderAppPart";

function checkHidden(history, save, names) {
  const deletions = history.deletionsOver(save.id);
  assert(deletions.length > 0, `${describe(save)} cannot be seen, and nobody deleted it`);
  const hadSeen = ({ phone, held, serverCopies }) => {
    const forms = [held.get(save.id), serverCopies.get(save.id)].filter(Boolean);
    const isOwn = (name) => history.savesTo(save.id).some((each) => each.phone === phone && name in each.fields);
    return forms.some((form) => names.every((name) => history.accountsFor(form, save, name) || isOwn(name)));
  };
  const isWork = !save.fields.deletedAt && history.savesTo(save.id).every(({ automatic }) => !automatic);
  assert(
    !isWork || deletions.some((it) => it.phone === save.phone || hadSeen(it)),
    `${describe(save)} was hidden, unseen, by ${deletions.map(describe)}`,
  );
}

function checkTextSurvives(history, visible, record, save, name) {
  const text = save.fields[name];
  if (!text || record[name].includes(text) || !jobIdOf(record)) return;
  const isReplacedKnowingly = history
    .savesTo(save.id)
    .some(
      (other) =>
        name in other.fields &&
        other.order > save.order &&
        (other.phone === save.phone || other.before?.[name] === text),
    );
  const keeps = (entry) => entry.entity === "activity" && entry.jobId === jobIdOf(record) && entry.text.includes(text);
  assert(
    isReplacedKnowingly || [...visible.values()].some(keeps),
    `The ${name} in ${describe(save)} lost, and is kept nowhere`,
  );
}

/** Of two phones' removals of one unit, the earlier stands, whichever was saved last. */
const lostToFirstRemoval = (history, record, save, name) =>
  save.entity === "equipment" &&
  ["removedAt", "takenOutAt"].includes(name) &&
  history
    .sourcesOf(record, name)
    .some(({ phone, fields }) => phone !== save.phone && (fields.inRemoveAll || fields.takenOutAt));

function checkVisible(history, visible, record, save, names) {
  assert(!save.fields.deletedAt, `${describe(save)} came back`);
  for (const name of names) {
    assert(
      history.accountsFor(record, save, name) || lostToFirstRemoval(history, record, save, name),
      `${describe(save)} shows ${name} ${JSON.stringify(record[name])}, from ${history.sourcesOf(record, name).map(describe).join() || "no save"}`,
    );
    if (kindOf(save.entity).freeText?.includes(name)) checkTextSurvives(history, visible, record, save, name);
  }
}

/** An automatic Activity entry shares the verdict of the edits that were saved with it. */
function checkEntry(history, visible, entry, edits) {
  const wasApplied = (edit) => history.transcript.wasEver(edit, "applied");
  if (visible.has(entry.id) && wasApplied(entry)) {
    // Delete anyway saves the entry again, in new words. A late copy of the first is then taken for a retry.
    const told = history.sourcesOf(visible.get(entry.id), "text").flatMap(({ tellsOf }) => tellsOf);
    assert([...edits, ...told].some(wasApplied), `${describe(entry)} tells of an edit that was not applied`);
  } else if (
    edits.every((edit) => history.transcript.verdictsOn(edit).every(({ outcome }) => outcome === "applied")) &&
    edits.every(history.isSettled)
  ) {
    assert(
      history.queued(entry) || entry.isGivenUp || history.deletionsOver(entry.id).length > 0,
      `${describe(entry)} was lost`,
    );
  }
}

/** A restore may undo what was once applied, so long as a phone then shows it as rejected. */
function fieldsNotSetAside(history, save) {
  const setAside = history
    .savesTo(save.id)
    .flatMap(({ isSetAside, id, fields }) => (isSetAside ? { id, ...withTrueNames(fields) } : []));
  const isShown = (name) =>
    setAside.some((it) => (name === "deletedAt" ? it.deletedAt : history.accountsFor(it, save, name)));
  return Object.keys(save.fields).filter((name) => !isShown(name));
}

export function checkSaves(history, visible) {
  for (const save of history.saves) {
    const edits = save.tellsOf;
    if (edits.length > 0) checkEntry(history, visible, save, edits);
    if (history.queued(save) || save.isGivenUp || (edits.length > 0 && !visible.has(save.id))) continue;

    const names = fieldsNotSetAside(history, save);
    if (names.length === 0) continue;
    assert(history.isSettled(save), `${describe(save)} left the queue, though the server never took it`);
    const record = visible.get(save.id);
    if (record) checkVisible(history, visible, record, save, names);
    else checkHidden(history, save, names);
  }
}
