// A signature as an SVG path in whole units of a fixed pad: "M120 80l3 -2 4 1". It prints sharply at any size.
import { limits } from "../records/limits";

export const pad = { width: 600, height: 360, lineWidth: 5 } as const;
export const padViewBox = `0 0 ${pad.width} ${pad.height}`;

/** A finger that trembles by less than this adds no point. */
const leastStep = 3;
/** Less line than this is a slip of the finger. An X is enough. */
const leastLength = 60;
const longestAddition = "M600 360l0 0".length;

export interface Point {
  x: number;
  y: number;
}

export interface Ink {
  path: string;
  /** Where the finger is, while it is down. */
  at: Point | null;
}

export const noInk: Ink = { path: "", at: null };

export const isPadFull = (path: string) => path.length + longestAddition > limits.signatureCharacters;

const within = (value: number, most: number) => Math.round(Math.min(Math.max(value, 0), most));

/** Starts a stroke, or carries on the one that is under way. A full pad takes no more. */
export function drawTo(ink: Ink, point: Point): Ink {
  if (isPadFull(ink.path)) return ink;
  const at = { x: within(point.x, pad.width), y: within(point.y, pad.height) };
  // A line of no length shows as a dot.
  if (!ink.at) return { path: `${ink.path}M${at.x} ${at.y}l0 0`, at };
  const [across, down] = [at.x - ink.at.x, at.y - ink.at.y];
  return Math.hypot(across, down) < leastStep ? ink : { path: `${ink.path} ${across} ${down}`, at };
}

export function isSignature(path: string) {
  const steps = path.replace(/M\d+ \d+/g, "").matchAll(/(-?\d+) (-?\d+)/g);
  return (
    [...steps].reduce((length, [, across, down]) => length + Math.hypot(Number(across), Number(down)), 0) >= leastLength
  );
}
