// Reasons for what a reviewer would query.
import { explaining, type Gap } from "@restoration/core/drying/gaps";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { Reason } from "@restoration/core/records/reason";
import { eventEntry, type EditContext } from "../editContext";

export function giveReason(context: EditContext, gap: Gap, text: string): Edit[] {
  const fields = { jobId: context.log.job.id, ...explaining(gap), text, givenAt: toInstant(context.now) };
  return [
    { entity: "reason", id: context.newId(), fields },
    eventEntry(context, "job", `Reason given. ${fields.about}`),
  ];
}

export const changeReason = (reason: Reason, text: string, startedFrom: string): Edit[] =>
  text === startedFrom
    ? []
    : [{ entity: "reason", id: reason.id, fields: { text }, startedFrom: { text: startedFrom } }];

export const withdrawReason = (context: EditContext, { id, about }: Reason): Edit[] => [
  { entity: "reason", id, fields: { deletedAt: toInstant(context.now) } },
  eventEntry(context, "job", `Reason withdrawn. ${about}`),
];
