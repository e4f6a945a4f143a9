// A job of 12 rooms and 60 points, some close together, on outlines and photos of every shape.
import { startJob } from "../../scripts/sample/jobBuilder";
import { sampleJpeg } from "./sampleJob";

/** Each room's length and width in metres, its number of points, and the size of its photo if it has one. */
const rooms = [
  [4, 3.5, 8],
  [9, 1.2, 5],
  [1.2, 5, 4],
  [6, 5, 18],
  [3, 3, 3, { width: 600, height: 800 }],
  [5, 4, 6, { width: 800, height: 600 }],
  [8, 3, 3, { width: 1600, height: 400 }],
  [2, 1.5, 4],
  [null, null, 3],
  [4, 4, 2],
  [3.8, 3.2, 2],
  [5, 3, 2],
];

/** A room's first four points lie within a hand's breadth, in a corner or in the open. The rest follow its walls. */
function spotOf(room, index) {
  const huddle = room % 2 ? 0.5 : 0;
  if (index < 4) return { x: huddle + 0.015 * index, y: huddle + 0.02 * (index % 2) };
  return { x: ((index * 7) % 20) / 19, y: index % 2 };
}

export async function mappedJob() {
  const job = startJob({ clientName: "Sample Client", address: "1 Example Street" }, { days: 3 });
  const { jobId, changes, add, at } = job;
  const chamberIds = ["Ground floor", "Upstairs", "Basement"].map((name) => add("chamber", { jobId, name }));
  for (const [room, [lengthM, widthM, points, size]] of rooms.entries()) {
    const chamberId = chamberIds[Math.floor(room / 4)];
    if (size) job.addPhoto(await sampleJpeg(room, size), { takenAt: at(0, 9), ...size });
    const photoId = size && changes.at(-1).id;
    const sizes = { lengthM, widthM, heightM: 2.4, wetFloorSqm: 2, wetWallM: 0.3 };
    const roomId = add("room", { chamberId, name: `Room ${room + 1}`, mapPhotoId: photoId ?? null, ...sizes });
    for (let index = 0; index < points; index++) {
      const isRemoved = index % 5 === 2;
      const pointId = add("readingPoint", {
        ...{ chamberId, roomId, name: "Drywall", material: "Drywall", dryGoal: 15, meter: "Sample Pin 1" },
        ...{ pin: { ...spotOf(room, index), photoId }, retiredAt: isRemoved ? at(1, 12) : null },
      });
      const values = isRemoved ? [60, 58] : [index === 3 ? 14 : 40, 22, index % 4 === 1 ? 18 : 12];
      values.forEach((value, day) => add("reading", { pointId, value, takenAt: at(day, 10, room * 4) }));
    }
  }
  return job;
}
