// Adding, changing and deleting a chamber.
import { describeContents, describeUndoneMoves } from "@restoration/core/drying/deletionLoss";
import type { Chamber } from "@restoration/core/records/chamber";
import { changedFields, isEmpty } from "@restoration/core/records/changedFields";
import type { Edit } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { correctionEntry, differences, eventEntry, type EditContext } from "../editContext";
import { keepNumbers } from "./pointEdits";

type ChamberDetails = Pick<Chamber, "name" | "areaSqm">;

export const addChamber = (context: EditContext, details: ChamberDetails, id = context.newId()): Edit[] => [
  { entity: "chamber", id, fields: { jobId: context.log.job.id, ...details } },
  eventEntry(context, "equipment", `Chamber added: ${details.name}`),
];

export function changeChamber(context: EditContext, chamber: Chamber, wanted: Partial<ChamberDetails>): Edit[] {
  const fields = changedFields(chamber, wanted);
  if (isEmpty(fields)) return [];
  return [
    { entity: "chamber", id: chamber.id, fields },
    eventEntry(context, "equipment", `Chamber ${chamber.name} changed: ${differences(context, chamber, fields)}`),
  ];
}

export function deleteChamber(context: EditContext, chamber: Chamber): Edit[] {
  const contents = describeContents(context.log, chamber.id);
  const moves = describeUndoneMoves(context.log, chamber.id);
  return [
    { entity: "chamber", id: chamber.id, fields: { deletedAt: toInstant(context.now) } },
    contents
      ? correctionEntry(
          context,
          "equipment",
          `Chamber deleted: ${chamber.name}, with ${contents}${moves && `. ${moves}`}`,
        )
      : eventEntry(context, "equipment", `Chamber deleted: ${chamber.name}`),
    ...keepNumbers(context.log, ({ chamberId }) => chamberId === chamber.id),
  ];
}
