// A made-up job of any size, as the changes that a phone would send for it.
import sharp from "sharp";
import { callOrThrow, changeOf, seedChanges, sha256Of } from "./seedRecords";

const dayMs = 24 * 60 * 60 * 1000;
const rooms = ["Kitchen", "Basement", "Hallway", "Bedroom", "Laundry", "Garage"];
const surfaces = ["North wall", "Subfloor", "East wall", "Ceiling", "South wall", "Door frame"];
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const numbered = (names, index) =>
  names[index % names.length] + (index < names.length ? "" : ` ${Math.floor(index / names.length) + 1}`);

/** A millisecond apart, as a phone stamps them, so that chambers and points keep their order. */
function inOrder(changes) {
  const start = Date.now() - changes.length;
  return changes.map((change, index) => ({ ...change, updatedAt: new Date(start + index).toISOString() }));
}

/** A JPEG that differs for each number. */
export function sampleJpeg(number, { width = 800, height = 600 } = {}) {
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 6" width="${width}" height="${height}">
    <rect width="8" height="6" fill="hsl(${(number * 47) % 360},30%,75%)"/>
    <ellipse cx="${2 + (number % 41) / 10}" cy="5" rx="3" ry="2" fill="#6b5a45"/></svg>`;
  return sharp(Buffer.from(picture)).jpeg().toBuffer();
}

/** Each point is read once a day, up to yesterday, and dries towards its goal of 15. */
export function sampleJobChanges({ chambers = 1, points = 2, days = 3, ...jobFields } = {}) {
  const dayAt = (day) => new Date(Date.now() - (days - day) * dayMs).toISOString();
  const job = changeOf("job", {
    clientName: "Sample Client",
    address: "1 Example Street",
    lossDate: dayAt(0).slice(0, 10),
    timeZone: "America/Chicago",
    ...jobFields,
  });
  const chamberChanges = times(chambers, (index) =>
    changeOf("chamber", { jobId: job.id, name: numbered(rooms, index), areaSqm: 20 }),
  );
  const pointChanges = times(chambers && points, (index) => {
    const chamberId = chamberChanges[index % chambers].id;
    return changeOf("readingPoint", { chamberId, name: numbered(surfaces, index), material: "Drywall", dryGoal: 15 });
  });
  // An hour short of whole days, so that no test sees the count of days move as a minute passes.
  const placedAt = dayAt(Math.min(days, 1 / 24));
  const equipment = chamberChanges.map(({ id }, index) =>
    changeOf("equipment", { chamberId: id, type: "dehumidifier", label: `DH-${index + 1}`, placedAt }),
  );
  const readings = times(days, (day) =>
    pointChanges.map(({ id }, index) => {
      const value = 12 + (index % 6) + Math.round((30 * (days - 1 - day)) / days);
      return changeOf("reading", { pointId: id, value, tempC: 22, rhPct: 50, takenAt: dayAt(day) });
    }),
  ).flat();
  const idsOf = (changes) => changes.map(({ id }) => id);
  return {
    jobId: job.id,
    chamberIds: idsOf(chamberChanges),
    pointIds: idsOf(pointChanges),
    changes: inOrder([job, ...chamberChanges, ...pointChanges, ...equipment, ...readings]),
  };
}

/** Records `count` photos for the job and uploads their files. Returns their ids. */
async function seedPhotos(server, account, jobId, count, size = { width: 800, height: 600 }) {
  const files = await Promise.all(times(count, (index) => sampleJpeg(index, size)));
  const takenAt = new Date().toISOString();
  const photos = files.map((bytes, index) =>
    changeOf("photo", { jobId, caption: `Photo ${index + 1}`, takenAt, ...size, sha256: sha256Of(bytes) }),
  );
  await seedChanges(server, account, photos);
  for (const [index, { id }] of photos.entries()) {
    await callOrThrow(server, `PUT /photos/${id}`, { as: account, body: files[index], type: "image/jpeg" });
  }
  return photos.map(({ id }) => id);
}

export async function seedJob(server, account, { photos = 0, ...shape } = {}) {
  const { changes, ...ids } = sampleJobChanges(shape);
  await seedChanges(server, account, changes);
  return { ...ids, photoIds: await seedPhotos(server, account, ids.jobId, photos) };
}
