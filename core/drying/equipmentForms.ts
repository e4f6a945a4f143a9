// What the equipment forms accept.
import { z } from "zod";
import { unitKeyOf } from "../input/identifier";
import { optionalTypedNumber, type Quantity } from "../input/typedNumber";
import {
  dehumidifierKind,
  equipmentName,
  equipmentType,
  removalTooEarly,
  type UnitDetails,
} from "../records/equipment";
import { nameText } from "../records/fields";
import type { JobLog } from "../records/jobLog";
import { ranges, type LengthUnit } from "../records/measures";
import { formatShortDateTime, type JobCalendar } from "./calendar";
import { pastTime } from "./forms";
import { toMinute } from "./stays";
import { allPlacements, removedWith, type Placement } from "./unitHistory";
import { capacityUnit } from "./unitSize";

export const mostUnitsAtOnce = 50;

type TypedUnit = Pick<UnitDetails, "type" | "kind">;

export function capacityQuantity(kind: UnitDetails["kind"], lengthUnit: LengthUnit): Quantity {
  const { symbol, stored } = capacityUnit(kind, lengthUnit);
  // No refrigerant unit comes near the upper end, so a figure past it is a slip.
  const most = kind === "desiccant" ? ranges.capacity.max : 1_000;
  const range = { min: Math.ceil(ranges.capacity.min / stored), max: Math.floor(most / stored) };
  return { unit: symbol, range, toStored: (shown) => shown * stored };
}

const unitFields = ({ type, kind }: TypedUnit, lengthUnit: LengthUnit) => ({
  roomId: z.string().nullable(),
  type: equipmentType,
  model: nameText,
  kind: dehumidifierKind.nullable().transform((chosen) => (type === "dehumidifier" ? chosen : null)),
  capacity:
    type === "dehumidifier"
      ? optionalTypedNumber(capacityQuantity(kind, lengthUnit))
      : z.string().transform(() => null),
});

const isBefore = (time: string | null | undefined, other: string | null | undefined) =>
  Boolean(time && other && toMinute(time) < toMinute(other));

const refuser = (context: z.RefinementCtx) => (path: (string | number)[], message: string) =>
  context.addIssue({ code: "custom", path, message });

/** `picked` holds the keys of known units, and `labels` one identifier for each unit that is typed in. */
export const placingForm = (
  typed: TypedUnit,
  lengthUnit: LengthUnit,
  now: number,
  log: Pick<JobLog, "job" | "equipment">,
) =>
  z
    .object({
      ...unitFields(typed, lengthUnit),
      picked: z.array(z.string()),
      labels: z.array(nameText).max(mostUnitsAtOnce),
      placedAt: pastTime(now),
      removedAt: pastTime(now).nullable(),
    })
    .superRefine(({ type, picked, labels, placedAt, removedAt }, context) => {
      const refuse = refuser(context);
      if (isBefore(removedAt, placedAt)) refuse(["removedAt"], removalTooEarly);
      const taken = new Set<string | null>(picked);
      for (const [index, label] of labels.entries()) {
        const key = unitKeyOf({ type, label });
        if (key && taken.has(key)) refuse(["labels", index], "Give each unit its own identifier, or none");
        taken.add(key);
      }
      taken.delete(null);
      // It would join that stay and end with it. A unit that is still running is asked about instead.
      const ended = allPlacements(log).find(
        (other) =>
          taken.has(unitKeyOf(other)) &&
          isBefore(placedAt, other.stay.removedAt) &&
          (removedAt === null || isBefore(other.stay.records[0].placedAt, removedAt)),
      );
      const until = ended?.stay.removedAt && formatShortDateTime(ended.stay.removedAt, log.job);
      if (ended)
        refuse(["placedAt"], `${equipmentName(ended)} is logged here until ${until}. Correct that placement instead`);
    });

interface Corrected {
  placement: Placement;
  /** Those of its unit, oldest first. */
  own: readonly Placement[];
  /** Those of the job's other units. */
  others: readonly Placement[];
  job: JobCalendar;
}

/** A placement's times stay between those of the unit's placements on either side. */
export const correctionForm = (
  typed: TypedUnit,
  lengthUnit: LengthUnit,
  now: number,
  { placement, own, others, job }: Corrected,
) =>
  z
    .object({
      ...unitFields(typed, lengthUnit),
      label: nameText,
      placedAt: pastTime(now, placement.placedAt),
      removedAt: pastTime(now, placement.removedAt).nullable(),
      alone: z.boolean(),
    })
    .superRefine(({ placedAt, removedAt, alone, ...unit }, context) => {
      const refuse = refuser(context);
      const index = own.findIndex(({ id }) => id === placement.id);
      const [before, after] = [own[index - 1], own[index + 1]];
      const earliest = placement.movedIn ? before?.placedAt : before?.removedAt;
      const latest = placement.movedOut ? after?.removedAt : after?.placedAt;
      const at = (time: string) => formatShortDateTime(time, job);
      const blocking = removedWith(others, placement).find((other) => !alone && isBefore(removedAt, other.placedAt));

      if (earliest && isBefore(placedAt, earliest)) {
        refuse(["placedAt"], `Choose ${at(earliest)} or later: the unit has an earlier placement`);
      }
      if (isBefore(removedAt, placedAt)) refuse(["removedAt"], removalTooEarly);
      else if (after && removedAt === null) refuse(["removedAt"], "Enter a time: the unit has a later placement");
      else if (latest && isBefore(latest, removedAt)) {
        refuse(["removedAt"], `Choose ${at(latest)} or earlier: the unit has a later placement`);
      } else if (blocking)
        refuse(["removedAt"], `One of the other units was placed later, on ${at(blocking.placedAt)}`);

      const key = unitKeyOf(unit);
      if (key && key !== unitKeyOf(placement) && others.some((other) => unitKeyOf(other) === key)) {
        refuse(["label"], "Another unit on this job has that identifier");
      }
    });

/** When units leave their chamber, for another or for good. `placedAt` is the latest of their placements. */
export const departureForm = (now: number, placedAt: string) =>
  z
    .object({ chamberId: z.string().nullable(), roomId: z.string().nullable(), at: pastTime(now, placedAt) })
    .refine(({ at }) => !isBefore(at, placedAt), { path: ["at"], message: removalTooEarly });
