// People capture and correct records through the app's own edit builders; afterwards, every save must be accounted for.
import { setImmediate as nextTurn } from "node:timers/promises";
import { toInstant } from "@restoration/core/records/fields";
import { byTime } from "@restoration/core/records/jobLog";
import { addChamber, changeChamber, deleteChamber } from "@/services/drying/chamberEdits";
import { moveEquipment, placeEquipment, removeAllEquipment, removeEquipment } from "@/services/drying/equipmentEdits";
import { addPoint, changePoint, deletePoint, restorePoint, retirePoint } from "@/services/drying/pointEdits";
import { addAirReading, addReading, correctReading, deleteReading } from "@/services/drying/readingEdits";
import { openVisit } from "@/services/drying/visitRun";
import { addJob } from "@/services/jobs/jobEdits";
import { addNote } from "@/services/jobs/noteEdits";
import { checkRecords } from "./checkRecords";
import { canMake } from "./olderAppPart";

const company = { tempUnit: "F", lengthUnit: "ft" };

/** Runs on one of the jobs that the phone lets its user edit, if there is one. */
export const onEditableJob = (weight, work) => ({
  weight,
  async run(world, phone) {
    const jobs = phone.liveJobs().filter((each) => phone.workspace.access.forJob(each).canEdit);
    // Mostly the same one, so that people meet.
    const job = world.dice.chance(0.7) ? jobs.sort(byTime("createdAt"))[0] : world.dice.pick(jobs);
    const log = job && (await phone.logOf(job.id));
    if (log) await work(world, phone, log);
  },
});

/** Saves what `build` makes of one item from a list of the job's log. */
const editOne = (weight, list, build) =>
  onEditableJob(weight, async (world, phone, log) => {
    const { workspace } = phone;
    const item = list ? world.dice.pick(log[list]) : log.job;
    if (!item) return;
    const now = workspace.clock.now();
    const context = { log, company, now, newId: workspace.newId };
    const edits = build(context, item, { ...world.unique, dice: world.dice, time: toInstant(now) });
    if (canMake(phone, edits)) await workspace.records.save(edits);
  });

const editJob = (weight, fieldsOf) =>
  editOne(weight, null, (_context, { id }, made) => [{ entity: "job", id, fields: fieldsOf(made) }]);

const pointOf = ({ log }, reading) => log.points.find(({ id }) => id === reading.pointId);
const air = { tempC: 20, rhPct: 50 };

async function visit({ dice }, { workspace }, log) {
  const run = await openVisit(workspace, { log, company });
  for (let values = dice.below(6); values > 0 && run.state.getState().stepKey; values--) {
    for (const key of String(30 + dice.below(60))) run.type(key);
    run.next();
    run.answerYes();
    await run.flush();
  }
  await run.close();
}

/** The second save is made while the first is on its way to the server. */
async function editTwice({ unique }, { workspace: { records } }, { job }) {
  await records.save([{ entity: "job", id: job.id, fields: { clientName: unique.text() } }]);
  await nextTurn();
  await records.save([{ entity: "job", id: job.id, fields: { clientName: unique.text() } }]);
}

export const recordsPart = {
  actions: {
    "creates a job": {
      weight: 2,
      run: ({ unique }, { workspace: { records, clock, newId } }) =>
        records.save(
          addJob(
            { now: clock.now(), newId },
            { clientName: unique.text(), address: "1 Example Street", timeZone: "America/Chicago" },
          ),
        ),
    },
    "renames the client": editJob(3, ({ text }) => ({ clientName: text() })),
    "fixes a slip at once": onEditableJob(3, editTwice),
    "writes the job's notes": editJob(4, ({ text }) => ({ notes: text() })),
    "sets the status": editJob(2, ({ dice }) => ({ status: dice.pick(["open", "drying", "completed"]) })),
    "deletes a job": editJob(0.7, ({ time }) => ({ deletedAt: time })),
    "adds a note": editOne(2, null, (context, _job, { text }) => addNote(context, text())),

    // Names repeat, as they do on site, so that moved work meets places named like its own.
    "adds a chamber": editOne(5, null, (context, _job, { dice }) =>
      addChamber(context, { name: dice.pick(["Cellar", "Attic"]), areaSqm: 20 }),
    ),
    "renames a chamber": editOne(2, "chambers", (context, it, { text }) =>
      changeChamber(context, it, { name: text() }),
    ),
    "deletes a chamber": editOne(0.7, "chambers", deleteChamber),

    "adds a point": editOne(6, "chambers", (context, { id }, { figure }) =>
      addPoint(context, { chamberId: id, name: "Stud", material: "Drywall", dryGoal: figure(), scale: "WME" }),
    ),
    "changes a goal": editOne(2, "points", (context, it, { figure }) =>
      changePoint(context, it, { dryGoal: figure() }),
    ),
    "retires a point": editOne(0.5, "points", (context, it) =>
      it.retiredAt
        ? restorePoint(context, it)
        : retirePoint(context, it, { retiredAt: new Date(context.now).toISOString(), retiredReason: "Cut out" }),
    ),
    "deletes a point": editOne(0.7, "points", deletePoint),

    "takes a reading": editOne(12, "points", (context, it, { figure, time }) =>
      addReading(context, it, { value: figure(), ...air, takenAt: time }),
    ),
    "corrects a reading": editOne(5, "readings", (context, it, { figure }) =>
      correctReading(context, pointOf(context, it), it, { value: figure() }),
    ),
    "deletes a reading": editOne(1, "readings", (context, it) => deleteReading(context, pointOf(context, it), it)),
    "reads the air": editOne(2, "chambers", (context, { id }, { time }) =>
      addAirReading(context, { place: "chamber", chamberId: id, ...air, takenAt: time }),
    ),
    "makes a visit": { ...onEditableJob(4, visit), isPossible: (_world, { isBehind }) => !isBehind },

    "places equipment": editOne(2, "chambers", (context, { id }, { text, time }) =>
      placeEquipment(context, {
        chamberId: id,
        units: [text(), text()].map((label) => ({ type: "air_mover", label })),
        placedAt: time,
        removedAt: null,
      }),
    ),
    "moves equipment": editOne(1, "equipment", (context, it, { dice, time }) =>
      moveEquipment(context, it, { chamberId: dice.pick(context.log.chambers).id }, time),
    ),
    "removes equipment": editOne(1, "equipment", (context, it, { time }) => removeEquipment(context, [it], time)),
    "removes all equipment": editOne(0.5, "equipment", (context, _it, { time }) => removeAllEquipment(context, time)),
  },

  isAtRest: ({ phones }) => phones.every((phone) => phone.queue().every(({ code }) => code)),
  check: checkRecords,
};
