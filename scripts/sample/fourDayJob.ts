// The sample job: a burst supply line, dried in four days. Everything in it is made up.
import { litresPerPint } from "@restoration/core/drying/unitSize";
import { toCelsius, toSquareMetres } from "@restoration/core/drying/units";
import { startJob } from "./jobBuilder";
import { drawScene, pictureSize, scenes } from "./pictures";
import { addReasons } from "./reasons";
import { addWork } from "./work";
import { addRooms } from "./rooms";

const jobFields = {
  clientName: "Sample Client",
  clientContact: "(555) 010-0177",
  address: "12 Example Street, Sampletown",
  status: "completed",
  category: 1,
  waterClass: 2,
  cause: "Burst dishwasher supply line",
  insurer: "Example Mutual",
  jobNumber: "J-0042",
  claimNumber: "SAMPLE-20417",
  policyNumber: "HO-000-1234",
  adjuster: "Alex Example",
  notes:
    "Water ran overnight across the kitchen floor and down into the basement. The supply was shut off before we " +
    "arrived. We extracted the standing water, set up two drying chambers and cut out the basement drywall that " +
    "would not dry. Every remaining point was at its goal on the last visit, and all equipment was removed.",
};

/** A point is its name, material, goal, a value for each day and any further fields. Air is °F and % RH a day. */
const chambers = [
  {
    name: "Kitchen",
    squareFeet: 180,
    points: [
      ["Wall behind dishwasher", "Drywall", 15, [42, 29, 18, 12], { dryStandard: 11 }],
      ["Subfloor at sink", "Plywood", 16, [36, 27, 19, 14], { dryStandard: 12 }],
      ["Cabinet toe kick", "Particleboard", 15, [28, 19, 14, 11]],
    ],
    air: ["71 74", "82 46", "85 33", "84 28"],
    outlet: ["88 27", "97 17", "99 14", "97 13"],
  },
  {
    name: "Basement",
    squareFeet: 420,
    points: [
      ["North wall", "Drywall", 15, [58, 54], { retiredReason: "Cut out to 2 ft" }],
      ["Sill plate", "Pine framing", 16, [33, 26, 16, 13]],
      ["Slab by the stairs", "Concrete", 180, [410, 305, 220, 165], { scale: "REF" }],
    ],
    air: ["64 82", "76 55", "80 39", "81 31"],
    outlet: ["82 30", "92 20", "95 16", "95 14"],
  },
];
const elsewhere = { outside: ["48 66", "52 61", "45 70", "50 58"], unaffected: ["70 44", "70 43", "71 41", "70 41"] };
const arrivalHours = [15, 10, 10, 9];
const visitNotes = { 1: "The client had switched off the basement's air mover overnight." };

const photos = [
  [0, 0, "wetKitchen", "Standing water and the tide line on arrival", "arrival"],
  [0, 0, "wetMeter", "Wall behind the dishwasher on the first visit", "damage", "Wall behind dishwasher"],
  [0, 1, "dryingKitchen", "Dehumidifier and air mover in place", "drying"],
  [0, 3, "dryMeter", "The same wall at its goal", "finished", "Wall behind dishwasher"],
  [1, 0, "wetBasement", "North wall, below the kitchen", "damage", "North wall"],
  [1, 1, "openedBasement", "Drywall cut out to 2 ft, framing exposed", "tear_out", "North wall"],
];

function addVisits({ jobId, add, at }, chamberIds) {
  const visitTime = (day, minute) => at(day, arrivalHours[day], minute);
  const visitIds = arrivalHours.map((_, day) =>
    add("visit", { jobId, startedAt: visitTime(day, 2), endedAt: visitTime(day, 58), note: visitNotes[day] ?? "" }),
  );
  const addAir = (figures, place, chamberId, minute) =>
    figures.forEach((text, day) => {
      const [tempF, rhPct] = text.split(" ").map(Number);
      const takenAt = visitTime(day, minute);
      add("airReading", {
        jobId,
        visitId: visitIds[day],
        chamberId,
        place,
        tempC: toCelsius(tempF, "F"),
        rhPct,
        takenAt,
      });
    });

  addAir(elsewhere.outside, "outside", null, 2);
  addAir(elsewhere.unaffected, "unaffected", null, 5);
  chambers.forEach(({ points, air, outlet = [] }, index) => {
    const chamberId = chamberIds[index];
    const minute = 10 + 20 * index;
    addAir(air, "chamber", chamberId, minute);
    addAir(outlet, "outlet", chamberId, 55);
    points.forEach(([name, material, dryGoal, values, rest = {}], order) => {
      const retiredAt = rest.retiredReason ? visitTime(values.length - 1, 75) : null;
      const pointId = add("readingPoint", { chamberId, name, material, dryGoal, scale: "WME", retiredAt, ...rest });
      values.forEach((value, day) =>
        add("reading", { pointId, visitId: visitIds[day], value, takenAt: visitTime(day, minute + 3 + 2 * order) }),
      );
    });
  });
}

function addEquipment({ add, at }, [kitchen, basement]) {
  const models = { air_mover: "Sample Axial", air_scrubber: "Sample HEPA 500", dehumidifier: "Sample LGR" };
  const times = { arrival: "placed", placedAt: at(0, 15, 45), removedAt: at(3, 10, 15) };
  const place = (chamberId, type, label, more) =>
    add("equipment", { chamberId, type, label, model: models[type], ...times, ...more });
  place(kitchen, "dehumidifier", "DH-04", { kind: "lgr", capacity: 65 * litresPerPint });
  place(basement, "dehumidifier", "DH-07", { kind: "lgr", capacity: 85 * litresPerPint });
  for (const label of ["AM-08", "AM-09", "AM-11"]) place(kitchen, "air_mover", label);
  for (const label of ["AM-12", "AM-13", "AM-14"]) place(basement, "air_mover", label);
  const unitId = place(kitchen, "air_mover", "AM-15");
  place(basement, "air_mover", "AM-15", { unitId, arrival: "moved", placedAt: at(1, 11, 30) });
  place(basement, "air_scrubber", "AS-02", { placedAt: at(1, 11), removedAt: at(2, 10, 45) });
}

export async function fourDayJob(now = Date.now()) {
  const job = startJob(jobFields, { days: 4, now });
  const { jobId, add, at } = job;
  Object.assign(job.changes[0].fields, { firstContactAt: at(0, 13, 40), arrivedAt: at(0, 14, 50) });
  const chamberIds = chambers.map(({ name, squareFeet }) =>
    add("chamber", { jobId, name, areaSqm: toSquareMetres(squareFeet, "ft") }),
  );
  addVisits(job, chamberIds);
  addEquipment(job, chamberIds);
  await addRooms(job, chamberIds);
  const idOf = (kind, fits) => job.changes.find(({ entity, fields }) => entity === kind && fits(fields))?.id ?? null;
  for (const [index, [chamber, day, scene, caption, stage, point]] of photos.entries()) {
    const takenAt = at(day, arrivalHours[day], day === 1 ? 80 + index : 12 + index);
    job.addPhoto(await drawScene(scenes[scene]), {
      chamberId: chamberIds[chamber],
      roomId: idOf("room", ({ chamberId }) => chamberId === chamberIds[chamber]),
      pointId: idOf("readingPoint", ({ name }) => name === point),
      caption,
      stage,
      takenAt,
      ...pictureSize,
    });
  }
  addWork(job);
  addReasons(job);
  const note = (time, text, more) => add("activity", { jobId, kind: "note", text, at: time, ...more });
  note(at(0, 15), "Job created", { kind: "created" });
  note(at(1, 11, 15), "The basement's north wall is not drying. The client agreed to cutting it out to 2 ft.");
  note(at(2, 10, 40), "Sill plate: reading changed from 61 to 16 % WME", { kind: "reading", mark: "correction" });
  note(at(2, 14), "The client prefers texts to calls. Bring the long ladder.", { mark: "internal" });
  note(at(3, 10, 20), "Final walk-through with the client. All equipment removed.");
  return job;
}
