// Writing, changing and withdrawing notes.
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { Activity } from "@restoration/core/records/activity";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { activityEntry, eventEntry, type EditContext } from "../editContext";

type NoteDetails = Partial<Pick<Activity, "text" | "at" | "mark">>;

export const addNote = (context: EditContext, text: string, details?: NoteDetails) => [
  activityEntry(context, { jobId: context.log.job.id, topic: "note", ...details, text }),
];

/** A note keeps its author's name, so the trail says who touched it. It never repeats the note's words. */
const trailEntry = (context: EditContext, note: Activity, what: string) =>
  eventEntry(context, "job", `Note of ${formatDateTime(note.at, context.log.job.timeZone)} ${what}`);

/** `startedText` is what the typing began with. */
export function changeNote(context: EditContext, note: Activity, wanted: NoteDetails, startedText = note.text): Edit[] {
  const fields = changedFields(note, wanted);
  if (isEmpty(fields)) return [];
  const done = [
    fields.text && "edited",
    fields.at && `moved to ${formatDateTime(fields.at, context.log.job.timeZone)}`,
    fields.mark !== undefined && (fields.mark ? "made internal" : "put in the report"),
  ];
  return [
    { entity: "activity", id: note.id, fields, startedFrom: { text: startedText } },
    trailEntry(context, note, done.filter(Boolean).join(", ")),
  ];
}

export const withdrawNote = (context: EditContext, note: Activity): Edit[] => [
  { entity: "activity", id: note.id, fields: { deletedAt: toInstant(context.now) } },
  trailEntry(context, note, "withdrawn"),
];
