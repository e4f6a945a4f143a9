// The hardest job that a report must carry: 30 days, 6 chambers, 60 points, many detailed photos, several scripts.
import { createCipheriv } from "node:crypto";
import sharp from "sharp";
import { startJob } from "../../scripts/sample/jobBuilder";

const chamberNames = ["Kitchen", "Küche & <b>Flur</b>", "地下室", "غرفة النوم", "Подвал", "रसोई 💧"];
const materials = ["Drywall", "Oak flooring", "石膏ボード", "Concrete", "Σοβάς"];
const sentence = "Checked the containment, emptied the reservoirs and talked the client through the day's readings. ";

/** The same noise on every run. */
const noise = (length, seed) =>
  createCipheriv("aes-128-ctr", Buffer.alloc(16, seed), Buffer.alloc(16)).update(Buffer.alloc(length));

/** Noise at every scale from broad patches to grain, as in a photo of rubble or carpet, which JPEG cannot flatten. */
async function texture(side) {
  const pixels = new Uint8ClampedArray(side * side * 3).fill(128);
  for (const cells of [300, 60, 16, 4, 1.6].map((grain) => Math.round(side / grain))) {
    const raw = { width: cells, height: cells, channels: 3 };
    const layer = await sharp(noise(cells * cells * 3, cells % 251), { raw })
      .resize(side)
      .raw()
      .toBuffer();
    for (let index = 0; index < pixels.length; index++) pixels[index] += (layer[index] - 128) * 0.3;
  }
  return () => sharp(pixels, { raw: { width: side, height: side, channels: 3 } });
}

/** Each photo is another window on one texture, and every fourth is upright. */
async function addDetailedPhotos(job, chamberIds, { photos, days, longSide }) {
  const size = { width: longSide, height: longSide * 0.75 };
  const openTexture = await texture(longSide + 550);
  for (let index = 0; index < photos; index++) {
    const { width, height } = index % 4 === 3 ? { width: size.height, height: size.width } : size;
    const window = { left: (index * 37) % 541, top: (index * 53) % 547, width, height };
    job.addPhoto(await openTexture().extract(window).jpeg({ quality: 75, optimiseCoding: false }).toBuffer(), {
      chamberId: chamberIds[index % chamberIds.length],
      caption: index === 7 ? sentence.repeat(10).trim() : `View ${index + 1} of ${materials[index % 5]}`,
      takenAt: job.at(index % days, 13, index % 60),
      width,
      height,
    });
  }
}

function addChamber({ jobId, add, at }, name, order, days) {
  const chamberId = add("chamber", { jobId, name, areaSqm: 12.5 + 9 * order });
  for (let point = 0; point < 10; point++) {
    const scale = point % 5 === 3 ? "REF" : "WME";
    const factor = scale === "REF" ? 10 : 1;
    const pointId = add("readingPoint", {
      chamberId,
      name: order + point === 0 ? `Point 1.1 ${sentence}${"W".repeat(80)}` : `Point ${order + 1}.${point + 1}`,
      material: materials[point % 5],
      dryGoal: 15 * factor,
      scale,
    });
    for (let day = 0; day < days; day++) {
      const value = Math.round(10 * factor * (11 + (30 + 4 * point + order) * 0.92 ** (day * (1 + order / 4)))) / 10;
      const air = point === 0 ? { tempC: 21 + day / 10, rhPct: 70 - day - order } : {};
      add("reading", { pointId, value, takenAt: at(day, 9 + order, point), ...air });
      if (point === 1 && day % 7 === 0) add("reading", { pointId, value: Math.floor(value) - 1, takenAt: at(day, 18) });
    }
  }
  for (const [type, tag] of Object.entries({ dehumidifier: "DH", air_mover: "AM", heater: "HT" })) {
    const removedAt = order === 0 ? null : at(Math.max(1, days - order), 9);
    add("equipment", { chamberId, type, label: `${tag}-${order + 1}`, placedAt: at(0, 16), removedAt });
  }
  return chamberId;
}

export async function longJob({ photos = 200, days = 30, longSide = 2048 } = {}) {
  const fields = {
    clientName: "Sample Müller-李 «Иванова» محمد 🏠",
    address: "見本町 1-2-3\nExample Street 5",
    claimNumber: "SAMPLE/30",
    category: 3,
    waterClass: 4,
    notes: `${`${sentence.repeat(7)}\n\n`.repeat(30).slice(0, 19_987)} End of notes`,
  };
  const job = startJob(fields, { days, timeZone: "Europe/Berlin" });
  const { jobId, add, at } = job;
  const chamberIds = chamberNames.map((name, order) => addChamber(job, name, order, days));
  for (let day = 0; day < days; day++) {
    const air = { jobId, takenAt: at(day, 9, 30), rhPct: 20 + (day % 9) };
    add("airReading", { ...air, place: "outside", tempC: day / 2 - 4 });
    add("airReading", { ...air, place: "outlet", chamberId: chamberIds[0], tempC: 30 });
    add("activity", {
      jobId,
      kind: "note",
      text: `Day ${day + 1}: ${sentence.repeat(1 + (day % 3))}`,
      at: at(day, 17),
    });
  }
  await addDetailedPhotos(job, [...chamberIds, null], { photos, days, longSide });
  return job;
}
