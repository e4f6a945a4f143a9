// Placing units that may already be logged as running, on this job or another.
import { formatShortDateTime } from "@restoration/core/drying/calendar";
import type { Whereabouts } from "@restoration/core/drying/companyUnits";
import { groupBy } from "@restoration/core/drying/groupBy";
import { toMinute } from "@restoration/core/drying/stays";
import { unitKeyOf } from "@restoration/core/input/identifier";
import type { Edit } from "@restoration/core/records/entities";
import { equipmentName } from "@restoration/core/records/equipment";
import type { Job } from "@restoration/core/records/job";
import { chamberNameIn, type EditContext } from "../editContext";
import { moveEquipment, placeEquipment, removeEquipment, type Arrivals } from "./equipmentEdits";
import { correctPlacement } from "./placementCorrections";

/** `later`: it began there after this placement, so ending it at this time would wipe out its hours. */
export type Clash = Whereabouts & { remedy: "move" | "end" | "here" | "locked" | "later" };

export function clashOf(at: Whereabouts, to: Arrivals, jobId: string, canEdit: (job: Job) => boolean): Clash {
  const { log, placement } = at;
  const isThisJob = log.job.id === jobId;
  if (isThisJob && placement.chamberId === to.chamberId) return { ...at, remedy: "here" };
  if (toMinute(to.placedAt) < toMinute(placement.placedAt)) return { ...at, remedy: "later" };
  if (isThisJob) return { ...at, remedy: "move" };
  return { ...at, remedy: canEdit(log.job) ? "end" : "locked" };
}

const consequences = {
  move: "",
  end: " If you end it there, its hours stop at the time of this placement.",
  here: " It will not be listed twice.",
  locked: " That job is locked, so it cannot be ended there.",
  later: " That is after this placement, so it will not be ended there.",
};

export function describeClash({ log, placement, remedy }: Clash, jobId: string) {
  const chamber = chamberNameIn(log, placement.chamberId);
  const where = log.job.id === jobId ? `in ${chamber}` : `on the job for ${log.job.clientName} (${chamber})`;
  const since = formatShortDateTime(placement.placedAt, log.job);
  return `${equipmentName(placement)} has been running ${where} since ${since}.${consequences[remedy]}`;
}

/** Units on this job are moved. Those on others are ended there at the time of this placement, where they can be. */
export function placeKnownUnits(context: EditContext, arrivals: Arrivals, clashes: readonly Clash[]): Edit[] {
  const { units, placedAt, removedAt, ...place } = arrivals;
  const withRemedy = (wanted: Clash["remedy"]) => clashes.filter(({ remedy }) => remedy === wanted);
  // A stay with its own end, or one that starts sooner, is logged as it is, and joins the unit's history.
  const moved = removedAt === null ? withRemedy("move") : [];
  const present = withRemedy("here").filter(
    ({ placement }) => removedAt === null && toMinute(placement.placedAt) <= toMinute(placedAt),
  );
  const settled = new Set([...moved, ...present].map(({ placement }) => unitKeyOf(placement)));
  return [
    ...[...groupBy(withRemedy("end"), ({ log }) => log)].flatMap(([log, there]) =>
      removeEquipment(
        { ...context, log },
        there.map(({ placement }) => placement),
        placedAt,
      ),
    ),
    ...moved.flatMap(({ placement }) => moveEquipment(context, placement, place, placedAt)),
    ...present.flatMap(({ placement }) => correctPlacement(context, placement, { roomId: place.roomId ?? undefined })),
    ...placeEquipment(context, { ...arrivals, units: units.filter((unit) => !settled.has(unitKeyOf(unit))) }),
  ];
}
