// The factors behind suggested equipment. The trade quotes them in feet and pints; records hold them in metric.
import { z } from "zod";
import { cubicMetresPerCubicFoot, litresPerPint } from "../drying/unitSize";
import { toMetres, toSquareMetres } from "../drying/units";

const factor = z.number().min(0.001).max(10_000);
/** Null where the kind is unsuited. */
const byClass = z.object({
  class1: factor.nullable(),
  class2: factor.nullable(),
  class3: factor.nullable(),
  class4: factor.nullable(),
});
const span = z.object({ from: factor, to: factor });

export const sizingFactors = z.object({
  /** What one air mover serves. */
  floorSqm: span,
  upperSqm: span,
  lowerWallM: factor,
  /** A room under this needs one air mover. */
  smallRoomSqm: factor,
  /** m³ for each rated litre a day. */
  conventional: byClass,
  lgr: byClass,
  /** Air changes an hour. */
  desiccant: byClass,
});
export type SizingFactors = z.infer<typeof sizingFactors>;

/** One ft³ for each pint, in m³ for each litre. */
export const cubicFootPerPint = cubicMetresPerCubicFoot / litresPerPint;
const squareFeet = (area: number) => toSquareMetres(area, "ft");
const perPint = (cubicFeet: number) => cubicFeet * cubicFootPerPint;

export const defaultFactors: SizingFactors = {
  floorSqm: { from: squareFeet(50), to: squareFeet(70) },
  upperSqm: { from: squareFeet(100), to: squareFeet(150) },
  lowerWallM: toMetres(14, "ft"),
  smallRoomSqm: squareFeet(25),
  conventional: { class1: perPint(100), class2: perPint(40), class3: perPint(30), class4: null },
  lgr: { class1: perPint(100), class2: perPint(50), class3: perPint(40), class4: perPint(40) },
  desiccant: { class1: 1, class2: 2, class3: 3, class4: 3 },
};
