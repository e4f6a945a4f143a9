// An automatic Activity entry shares the verdict of the edits that it describes.
import { Refusal } from "@restoration/core/records/applyEdit";
import { limits } from "@restoration/core/records/limits";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";

const partlyReplaced = " (a colleague's later edit replaced part of this)";

/** Gives the change to judge next, or the verdict that it shares. Its edits may have come in an earlier request. */
export function followEdits({ unit, verdicts }: Judging, change: ReadChange): ReadChange | Refusal | "superseded" {
  const { edit, describes } = change;
  if (!describes?.length || edit.entity !== "activity") return change;
  const shared = describes.map(({ id, changeId }) => {
    const { applied, superseded, partlySuperseded } = unit.historyOf(id);
    if (partlySuperseded?.includes(changeId)) return "partly";
    if (applied?.includes(changeId)) return "applied";
    if (superseded?.includes(changeId)) return "superseded";
    return verdicts.get(changeId) ?? new Refusal("not_found", "The edit that it describes has not been accepted");
  });

  const refusal = shared.find((verdict) => verdict instanceof Refusal);
  if (refusal) return refusal;
  if (shared.every((verdict) => verdict === "applied")) return change;
  if (shared.every((verdict) => verdict === "superseded")) return "superseded";
  // Its words are no longer all true, so it stays in Activity and is not printed.
  const text = edit.fields.text?.slice(0, limits.notesCharacters - partlyReplaced.length).concat(partlyReplaced);
  return text ? { ...change, edit: { ...edit, fields: { ...edit.fields, text, mark: null } } } : change;
}
