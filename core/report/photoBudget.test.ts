import { expect, test } from "vitest";
import { createPhotoBudget, largePrintOf } from "./photoBudget";

/** Runs the budget over photos whose bytes grow with their pixels, their quality and their `detail`. */
async function spend(details, maps = new Map()) {
  const rooms = [...maps.keys()].map((mapPhotoId) => ({ mapPhotoId }));
  const fit = createPhotoBudget(
    { job: { notes: "" }, readings: [], airReadings: [], points: [], rooms, photos: details },
    details.length,
    null,
    maps,
  );
  const copies = [];
  let encodings = 0;
  for (const detail of details) {
    let latest;
    await fit(async ({ longSide, quality }) => {
      encodings++;
      latest = { longSide, bytes: detail * 0.2 * longSide ** 2 * quality };
      return { length: (latest.bytes * 4) / 3 };
    });
    copies.push(latest);
  }
  const megabytes = copies.reduce((sum, { bytes }) => sum + bytes, 0) / 1e6;
  return { megabytes, encodings, smallestSide: Math.min(...copies.map(({ longSide }) => longSide)) };
}
const times = (count, detail) => Array(count).fill(detail);

test("a few photos are printed at the sharpest size", async () => {
  expect(await spend(times(12, 1))).toMatchObject({ smallestSide: 1600, encodings: 12 });
});

test.each([
  ["50 plain", times(50, 0.4), 10],
  ["200 detailed", times(200, 1), 10],
  ["200 very busy", times(200, 3), 10],
  ["150 plain, then 50 very busy", [...times(150, 0.4), ...times(50, 3)], 10],
  ["500 detailed", times(500, 1), 25],
])("%s photos use most of the budget and no more, at 600 px or over", async (_, details, budget) => {
  const { megabytes, smallestSide, encodings } = await spend(details);
  expect(megabytes).toBeLessThan(budget - 0.6);
  expect(megabytes).toBeGreaterThan(budget * 0.7);
  expect(smallestSide).toBeGreaterThanOrEqual(600);
  expect(encodings).toBeLessThan(details.length * 1.1);
});

test("photos that cannot fit stop at the smallest size", async () => {
  expect(await spend(times(200, 50))).toMatchObject({ smallestSide: 600 });
});

test("twelve maps on photos, each drawn twice, still fit beside 200 photos", async () => {
  const rooms = times(12, 0).map((_, index) => ({ mapPhotoId: `map ${index}` }));
  const { longSide, quality } = largePrintOf({ rooms }, "map 0");
  const bytes = 0.2 * longSide ** 2 * quality;
  const maps = new Map(rooms.map(({ mapPhotoId }) => [mapPhotoId, { length: (bytes * 4) / 3 }]));
  const { megabytes } = await spend(times(200, 1), maps);
  expect(longSide).toBeGreaterThan(900);
  expect(megabytes + (24 * bytes) / 1e6).toBeLessThan(9.4);
});
