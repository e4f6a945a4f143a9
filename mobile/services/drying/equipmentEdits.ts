// Placing, moving and removing equipment.
import { groupBy } from "@restoration/core/drying/groupBy";
import { unitIdOf } from "@restoration/core/drying/stays";
import { findUnit, unitHistories, type Placement } from "@restoration/core/drying/unitHistory";
import type { Edit } from "@restoration/core/records/entities";
import { detailsOf, equipmentName, type Equipment, type UnitDetails } from "@restoration/core/records/equipment";
import { toInstant } from "@restoration/core/records/fields";
import { countOf, equipmentLabels } from "@restoration/core/records/labels";
import { chamberNameIn, eventEntry, inChamber, type CompanyEditContext, type EditContext } from "../editContext";
import { setJobStatus } from "../jobs/jobEdits";
import { notBefore, sparedSince, writeStay, type Wanted } from "./stayEdits";

type Place = Pick<Equipment, "chamberId"> & Partial<Pick<Equipment, "roomId">>;
type NewUnit = Pick<UnitDetails, "type" | "label"> & Partial<UnitDetails>;
export type Arrivals = Place & Pick<Equipment, "placedAt" | "removedAt"> & { units: readonly NewUnit[] };

export const placementTitle = ({ log }: EditContext, placement: Placement) =>
  inChamber(log, equipmentName(placement), placement.chamberId);

const newRecord = ({ newId }: EditContext, fields: Wanted): Edit => ({ entity: "equipment", id: newId(), fields });

/** "Dehumidifier (DH-1), Air mover × 2 (AM-1, AM-2)" */
const listUnits = (units: readonly NewUnit[]) =>
  [...groupBy(units, ({ type }) => type)]
    .map(([type, same]) => {
      const named = same.flatMap(({ label }) => label || []).join(", ");
      return `${equipmentLabels[type]}${same.length > 1 ? ` × ${same.length}` : ""}${named && ` (${named})`}`;
    })
    .join(", ");

/** A job's first equipment turns it from Open to Drying. */
export function placeEquipment(context: EditContext, { units, ...shared }: Arrivals): Edit[] {
  if (units.length === 0) return [];
  const { log } = context;
  const { placedAt, chamberId } = shared;
  const removal = shared.removedAt ? { removedAt: notBefore(shared.removedAt, shared) } : sparedSince(log, placedAt);
  return [
    ...units.map((unit) => newRecord(context, { ...shared, ...removal, ...unit, arrival: "placed" })),
    eventEntry(context, "equipment", `Placed: ${inChamber(log, listUnits(units), chamberId)}`, placedAt),
    ...(log.job.status === "open" && log.equipment.length === 0 ? setJobStatus(context, "drying") : []),
  ];
}

/** Where these units stand, by the id of each or of any of its placements. Those that are off site are left out. */
function runningPlacements({ log }: EditContext, wanted: readonly { id: string }[]) {
  const units = unitHistories(log);
  return [...new Set(wanted.map(({ id }) => findUnit(units, id)))].flatMap((unit) =>
    unit?.running ? unit.latest : [],
  );
}

/** A move is one record. The placement before it ends because it begins. */
export const moveEquipment = (context: EditContext, unit: { id: string }, to: Place, time: string): Edit[] =>
  runningPlacements(context, [unit]).flatMap((from) => {
    if (from.chamberId === to.chamberId) return [];
    const placedAt = notBefore(time, from.records.at(-1) ?? from);
    const unitId = unitIdOf(from.stay.records[0]);
    const chamber = chamberNameIn(context.log, to.chamberId) ?? "another chamber";
    return [
      newRecord(context, { ...detailsOf(from), ...to, placedAt, unitId, arrival: "moved" }),
      eventEntry(context, "equipment", `Moved: ${placementTitle(context, from)} to ${chamber}`, placedAt),
    ];
  });

function remove(context: EditContext, leaving: readonly Placement[], time: string, isAll: boolean) {
  const [first, second] = leaving;
  if (!first) return [];
  const removed = second
    ? `${countOf(leaving.length, "unit")} (${leaving.map(equipmentName).join(", ")})`
    : placementTitle(context, first);
  return [
    ...leaving.flatMap((each) => {
      const removedAt = notBefore(time, each);
      return writeStay({ ...each.stay, removedAt }, () => (isAll ? { inRemoveAll: true } : { takenOutAt: removedAt }));
    }),
    eventEntry(context, "equipment", `Removed: ${removed}`, time),
  ];
}

export const removeEquipment = (context: EditContext, units: readonly { id: string }[], time: string): Edit[] =>
  remove(context, runningPlacements(context, units), time, false);

/** Everything leaves the site, with whatever other phones turn out to have placed or moved before then. */
export const removeAllEquipment = (context: EditContext, time: string): Edit[] =>
  remove(context, runningPlacements(context, unitHistories(context.log)), time, true);

export const retireUnit = ({ newId, now }: CompanyEditContext, { type, label }: UnitDetails): Edit[] => [
  { entity: "retiredUnit", id: newId(), fields: { type, label, retiredAt: toInstant(now) } },
];
