// How a map's markers are drawn, the same on screen and in the report. None covers another, or another's spot.
import type { Marker } from "./moistureMap";

interface Spot {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Outlines around the origin for a radius of 1. Each differs in shape, so that none needs its colour. */
export const markerPaths: Record<Marker["shape"], string> = {
  wet: "M0-1.45L.72-.7A1 1 0 1 1-.72-.7Z",
  dry: "M-.9-.9H.9V.9H-.9Z",
  removed: "M0-1.3L1.3 0 0 1.3-1.3 0Z",
  unread: "M-1 0A1 1 0 1 1 1 0A1 1 0 1 1-1 0Z",
  equipment: "M0-1.45L1.25.8H-1.25Z",
};

/** In radii: how far a marker reaches, and so the margin that a map needs around it. */
export const markerReach = 1.5;
const apart = 2.55;

export const markerFontSize = ({ text }: Marker, radius: number) => radius * (text.length > 2 ? 0.85 : 1.1);

/** The largest frame of that shape within the bounds. */
export function fitFrame(aspect: number, { width, height }: Size): Size {
  const fitted = Math.min(width, height * aspect);
  return { width: fitted, height: fitted / aspect };
}

export interface PlacedMarker extends Marker {
  spot: Spot;
  /** Where its shape is drawn. */
  at: Spot;
  /** It stands aside, and a line leads to its spot. */
  isAside: boolean;
}

const distance = (from: Spot, to: Spot) => Math.hypot(from.x - to.x, from.y - to.y);

function distanceToLine(spot: Spot, from: Spot, to: Spot) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = Math.min(1, Math.max(0, ((spot.x - from.x) * dx + (spot.y - from.y) * dy) / (dx * dx + dy * dy || 1)));
  return distance(spot, { x: from.x + along * dx, y: from.y + along * dy });
}

const rings = 40;
/** In radii: how much further a marker goes so that its line passes no other. */
const longestDetour = 6;

/** Places around a spot, nearest first, each ring starting in the given direction. */
function* around(spot: Spot, direction: number, radius: number) {
  for (let ring = 0; ring < rings; ring++) {
    const directions = 24 + 4 * ring;
    for (let step = 0; step < directions; step++) {
      const angle = direction + (Math.ceil(step / 2) * (step % 2 ? 1 : -1) * 2 * Math.PI) / directions;
      const reach = radius * (2.3 + ring);
      yield { x: spot.x + reach * Math.cos(angle), y: spot.y + reach * Math.sin(angle) };
    }
  }
}

export function layOutMarkers(markers: readonly Marker[], { width, height }: Size, radius: number): PlacedMarker[] {
  const placed = markers.map((marker) => {
    const spot = { x: marker.pin.x * width, y: marker.pin.y * height };
    return { ...marker, spot, at: spot, isAside: false };
  });
  const neighboursOf = (marker: PlacedMarker) =>
    placed.filter((other) => other !== marker && distance(other.spot, marker.spot) < apart * radius);
  const crowded = placed.filter((marker) => neighboursOf(marker).length > 0);
  const settled = placed.filter((marker) => !crowded.includes(marker));

  for (const marker of crowded) {
    const { spot } = marker;
    const isFree = (at: Spot) =>
      at.x >= 0 &&
      at.x <= width &&
      at.y >= 0 &&
      at.y <= height &&
      settled.every((other) => distance(other.at, at) >= apart * radius) &&
      crowded.every((other) => distance(other.spot, at) >= (markerReach + 0.3) * radius);
    const isInClearSight = (at: Spot) =>
      settled.every(
        (other) => distanceToLine(other.at, spot, at) > radius && distanceToLine(at, other.spot, other.at) > radius,
      );
    // Leaning away from its neighbours keeps the lines from crossing.
    const lean = (axis: keyof Spot) =>
      neighboursOf(marker).reduce((sum, other) => sum + spot[axis] - other.spot[axis], 0);

    let chosen: Spot | undefined;
    for (const at of around(spot, Math.atan2(lean("y"), lean("x")), radius)) {
      if (chosen && distance(spot, at) > distance(spot, chosen) + longestDetour * radius) break;
      if (!isFree(at)) continue;
      const isClear = isInClearSight(at);
      if (isClear || !chosen) chosen = at;
      if (isClear) break;
    }
    settled.push(Object.assign(marker, chosen && { at: chosen, isAside: true }));
  }
  return placed;
}
