// A chamber's suggested equipment against what was placed. It is a starting estimate, and decides nothing.
import type { Company } from "../records/company";
import { dehumidifierKind, type DehumidifierKind } from "../records/equipment";
import type { JobLog } from "../records/jobLog";
import { defaultFactors } from "../records/sizingFactors";
import { addCounts, airMoverParts } from "./airMovers";
import { roomSize } from "./roomSize";
import { toMinute } from "./stays";
import { allPlacements, isRunning, type Placement } from "./unitHistory";

const total = (figures: readonly (number | null)[]) => figures.reduce<number>((sum, each) => sum + (each ?? 0), 0);
const capacityOf = (units: readonly Placement[]) => total(units.map(({ capacity }) => capacity));

/** The most that stood there at one time, so that a swap is not counted as two. */
function mostAtOnce(placements: readonly Placement[]) {
  const spans = placements.map((placement) => ({
    placement,
    from: toMinute(placement.placedAt),
    until: placement.removedAt === null ? Infinity : toMinute(placement.removedAt),
  }));
  const moments = [...new Set(spans.map(({ from }) => from))].map((time) =>
    spans.flatMap(({ placement, from, until }) => (from <= time && time < until ? placement : [])),
  );
  return moments.sort((left, right) => right.length - left.length || capacityOf(right) - capacityOf(left))[0] ?? [];
}

/** Class 4 is water held deep in materials, which no share shows. */
export const classOfShare = (share: number) => (share < 0.05 - 1e-9 ? 1 : share <= 0.4 + 1e-9 ? 2 : 3);

/** Null for a chamber with no rooms. A figure that the measurements do not give is null. */
export function sizeChamber(
  log: Pick<JobLog, "job" | "rooms" | "equipment">,
  chamber: { id: string },
  company: Pick<Company, "sizingFactors">,
) {
  const factors = company.sizingFactors ?? defaultFactors;
  const rooms = log.rooms
    .filter(({ chamberId }) => chamberId === chamber.id)
    .map((room) => ({ name: room.name, ...roomSize(room), parts: airMoverParts(room, factors) }));
  if (rooms.length === 0) return null;
  const placements = allPlacements(log).filter(({ chamberId }) => chamberId === chamber.id);
  const [movers, dehumidifiers] = [ofType(placements, "air_mover"), ofType(placements, "dehumidifier")];

  const suggested = rooms.some(({ parts }) => parts) ? addCounts(rooms.flatMap(({ parts }) => parts ?? [])) : null;
  const volumeCum = total(rooms.map((room) => room.volumeCum)) || null;
  const { waterClass } = log.job;
  function needOf(kind: DehumidifierKind) {
    const factor = waterClass && factors[kind][`class${waterClass}`];
    const capacity = factor && volumeCum && (kind === "desiccant" ? volumeCum * factor : volumeCum / factor);
    return { kind, factor, capacity };
  }
  const placed = mostAtOnce(dehumidifiers);
  const kinds = dehumidifierKind.options.filter((kind) => placed.some((unit) => unit.kind === kind));

  /** How many could go with the suggestion still met, the smallest first. A unit of unknown size is not counted. */
  function spareDehumidifiers(units: readonly Placement[]) {
    const shares = units
      .map(({ kind, capacity }) => (capacity ?? 0) / (needOf(kind ?? "lgr").capacity ?? Infinity))
      .filter(Boolean)
      .sort((left, right) => right - left);
    return shares.filter((_, index) => total(shares.slice(0, index)) >= 1 - 1e-6).length;
  }

  const measured = rooms.filter(({ wetSqm, surfaceSqm }) => wetSqm !== null && surfaceSqm);
  const wetSqm = total(measured.map((room) => room.wetSqm));
  const surfaceSqm = total(measured.map((room) => room.surfaceSqm));
  /** The units beyond the suggestion. There are none while a room is left out of it. */
  const excessOf = (airMovers: readonly Placement[], dehumidifiers: readonly Placement[]) => ({
    airMovers: rooms.every(({ parts }) => parts) ? Math.max(0, airMovers.length - (suggested?.most ?? Infinity)) : 0,
    dehumidifiers: rooms.every((room) => room.volumeCum) ? spareDehumidifiers(dehumidifiers) : 0,
  });
  const moversPlaced = mostAtOnce(movers);
  return {
    factors,
    waterClass,
    rooms,
    volumeCum,
    airMovers: { suggested, placed: moversPlaced.length },
    /** Each kind that was placed is sized as if it did the whole job. With none, an LGR is assumed. */
    dehumidifiers: { needs: (kinds.length > 0 ? kinds : (["lgr"] as const)).map(needOf), placed },
    wet: surfaceSqm > 0 ? { wetSqm, surfaceSqm, share: wetSqm / surfaceSqm, rooms: measured.length } : null,
    excess: excessOf(movers.filter(isRunning), dehumidifiers.filter(isRunning)),
    excessAtMost: excessOf(moversPlaced, placed),
  };
}

const ofType = (placements: readonly Placement[], type: Placement["type"]) =>
  placements.filter((placement) => placement.type === type);

export type ChamberSizing = NonNullable<ReturnType<typeof sizeChamber>>;
