// A chamber's sizing with its working, in the same words on screen and in the report.
import { countOf, dehumidifierLabels } from "../records/labels";
import type { LengthUnit } from "../records/measures";
import { cubicFootPerPint, type SizingFactors } from "../records/sizingFactors";
import { addCounts, lowerWallHeightM, roundUp, type AirMoverPart, type Count } from "./airMovers";
import type { ChamberSizing } from "./sizing";
import { formatArea, formatFigure, formatLength, fromSquareMetres } from "./units";
import { capacityUnit, cubicMetresPerCubicFoot, formatCapacity } from "./unitSize";

export const sizingCaveat =
  "A starting estimate from the rooms' sizes and the company's factors. Placed is the most that ran at one time.";

export interface SizingLine {
  title: string;
  /** Null where the working says what is missing. */
  suggested: string | null;
  placed: string;
  /** A room's name is kept apart, since it may be in a script that runs the other way. */
  working: { room?: string; text: string }[];
}

const formatCount = ({ least, most }: Count) => (least === most ? String(least) : `${least} to ${most}`);

const formatVolume = (volumeCum: number, unit: LengthUnit) =>
  unit === "m"
    ? `${formatFigure(volumeCum)} m³`
    : `${Math.round(volumeCum / cubicMetresPerCubicFoot).toLocaleString("en-US")} ft³`;

function describePart(part: AirMoverPart, factors: SizingFactors, unit: LengthUnit) {
  const area = (areaSqm: number) => formatArea(areaSqm, unit);
  const length = (metres: number) => formatLength(metres, unit);
  const each = ({ from, to }: SizingFactors["floorSqm"]) =>
    `(one per ${formatFigure(fromSquareMetres(from, unit))} to ${area(to)})`;
  const reasons = {
    room: "the room",
    smallRoom: `a room under ${area(factors.smallRoomSqm)}`,
    floor: `${area(part.amount)} of wet floor ${each(factors.floorSqm)}`,
    upper: `${area(part.amount)} of wet ceiling and wall above ${length(lowerWallHeightM)} ${each(factors.upperSqm)}`,
    offsets: "insets and offsets",
    lowerWalls: `${length(part.amount)} of lower wall (one per ${length(factors.lowerWallM)})`,
  };
  return `${formatCount(part)} for ${reasons[part.basis]}`;
}

function airMoverLine({ rooms, factors, airMovers }: ChamberSizing, unit: LengthUnit): SizingLine {
  const workingOf = (parts: AirMoverPart[] | null) => {
    if (!parts) return "left out, for want of its wet areas or its length and width";
    const terms = parts.map((part) => describePart(part, factors, unit)).join(" + ");
    return parts.length > 1 ? `${terms} = ${formatCount(addCounts(parts))}` : terms || "nothing wet";
  };
  return {
    title: "Air movers",
    suggested: airMovers.suggested && formatCount(airMovers.suggested),
    placed: String(airMovers.placed),
    working: rooms.map(({ name, parts }) => ({ room: name, text: workingOf(parts) })),
  };
}

function dehumidifierLines({ rooms, volumeCum, waterClass, dehumidifiers }: ChamberSizing, unit: LengthUnit) {
  return dehumidifiers.needs.map(({ kind, factor, capacity }, index): SizingLine => {
    const { symbol, stored } = capacityUnit(kind, unit);
    const suggested = capacity ? `${roundUp(capacity / stored).toLocaleString("en-US")} ${symbol}` : null;
    function working() {
      if (!volumeCum) return "Needs a room's size and height";
      const volume = formatVolume(volumeCum, unit);
      if (!waterClass) return `${volume}. Needs the job's class`;
      if (!factor) return `${volume}. This kind is unsuited to class ${waterClass}`;
      const step =
        kind === "desiccant"
          ? `× ${countOf(factor, "air change")} an hour${unit === "ft" ? " ÷ 60" : ""}`
          : `÷ ${formatFigure(unit === "ft" ? factor / cubicFootPerPint : factor, 2)}`;
      return `${volume} ${step} (class ${waterClass}) = ${suggested}`;
    }

    // A unit of no stated kind goes with the first refrigerant kind, since its capacity was typed as one.
    const home = dehumidifiers.needs.findIndex((need) => need.kind !== "desiccant");
    const units = dehumidifiers.placed.filter((each) => (each.kind ? each.kind === kind : index === Math.max(0, home)));
    const rated = units.flatMap((each) => (each.kind || home >= 0 ? (each.capacity ?? []) : []));
    const sum = rated.reduce((all, each) => all + each, 0);
    const placed = [
      countOf(units.length, "unit"),
      rated.length > 0 && formatCapacity(sum, kind, unit),
      rated.length < units.length && `${units.length - rated.length} unrated`,
    ];
    const leftOut = rooms.filter((room) => volumeCum && !room.volumeCum);
    return {
      title: `Dehumidifiers (${dehumidifierLabels[kind]})`,
      suggested,
      placed: units.length > 0 ? placed.filter(Boolean).join(", ") : "0",
      working: [
        { text: working() },
        ...leftOut.map(({ name }) => ({ room: name, text: "left out, for want of its size or height" })),
      ],
    };
  });
}

export const sizingLines = (sizing: ChamberSizing, unit: LengthUnit) => [
  airMoverLine(sizing, unit),
  ...dehumidifierLines(sizing, unit),
];

/** "Wet share of floor, walls and ceiling: 240 ft² of 672 ft², 35.7%" */
export function describeWetShare({ wet, rooms }: ChamberSizing, unit: LengthUnit) {
  if (!wet) return null;
  const scope = wet.rooms < rooms.length ? ` (${wet.rooms} of ${rooms.length} rooms)` : "";
  const areas = `${formatArea(wet.wetSqm, unit)} of ${formatArea(wet.surfaceSqm, unit)}`;
  return `Wet share of floor, walls and ceiling${scope}: ${areas}, ${formatFigure(wet.share * 100)}%`;
}
