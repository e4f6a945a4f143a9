import fc from "fast-check";
import { expect, test } from "vitest";
import { fitFrame, layOutMarkers } from "./mapLayout";

const radius = 6.8;
const frame = { width: 232, height: 150 };
const markersAt = (pins) => pins.map((pin, index) => ({ id: `${index}`, shape: "wet", text: `${index + 1}`, pin }));
const distance = (from, to) => Math.hypot(from.x - to.x, from.y - to.y);

test("a frame keeps the shape of a wide or a tall photo", () => {
  expect(fitFrame(4, { width: 300, height: 200 })).toEqual({ width: 300, height: 75 });
  expect(fitFrame(0.5, { width: 300, height: 200 })).toEqual({ width: 100, height: 200 });
});

test("a pin with room around it is drawn on its spot", () => {
  expect(layOutMarkers(markersAt([{ x: 0.25, y: 1 }]), frame, radius)).toMatchObject([
    { at: { x: 58, y: 150 }, isAside: false },
  ]);
});

test("however pins huddle, no marker covers another or its spot, or leaves the map", () => {
  const fraction = fc.oneof(fc.integer({ min: 0, max: 100 }), fc.integer({ min: 0, max: 4 })).map((each) => each / 100);
  const pins = fc.array(fc.record({ x: fraction, y: fraction }), { maxLength: 16, size: "max" });
  const property = fc.property(pins, fc.constantFrom(frame, { width: 504, height: 42 }), (drawn, size) => {
    const placed = layOutMarkers(markersAt(drawn), size, radius);
    for (const marker of placed) {
      const others = placed.filter((other) => other !== marker);
      expect(Math.min(...others.map(({ at }) => distance(at, marker.at)))).toBeGreaterThan(2.5 * radius);
      expect(Math.min(...others.map(({ spot }) => distance(spot, marker.at)))).toBeGreaterThan(1.5 * radius);
      const { x, y } = marker.at;
      expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThanOrEqual(0);
    }
  });
  fc.assert(property, { seed: 1 });
});
