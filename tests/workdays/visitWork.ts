// Visits and readings. Each piece of work is done in the app and told to the model; false means that it was not possible.
import { visitsOf } from "@restoration/core/drying/visits";
import { retirePoint } from "@/services/drying/pointEdits";
import { correctReading, deleteReading } from "@/services/drying/readingEdits";
import { addPastVisit, changeVisit, deleteVisit } from "@/services/drying/visitCorrections";
import { openVisit } from "@/services/drying/visitRun";
import { currentStep } from "@/services/drying/visitState";
import { day, hour, instant, minute } from "./Technician";

function enter(run, ...figures) {
  for (const figure of figures) {
    for (const key of String(figure)) run.type(key);
    run.next();
  }
  if (run.state.getState().question) run.answerYes();
}

/** Walks the keypad's steps, reading some and skipping others, and may be interrupted or never finish. */
async function walk({ dice, time, site }, who, visit, pastId) {
  const open = async () => openVisit(who.device.workspace, await who.look(), pastId);
  let run = await open();
  const { length } = run.state.getState().steps;
  const leavesAt = !pastId && dice.chance(0.25) ? 1 + dice.below(length - 1) : length;
  for (let position = 0; position < leavesAt; position++) {
    const step = currentStep(run.state.getState());
    const at = pastId ? visit.at : time.now();
    const point = site.points.find(({ name }) => name === step.point?.name);
    if ((position > 0 && dice.chance(0.25)) || point?.removedAt) run.skip();
    else if (point) {
      const value = 8 + dice.below(16);
      visit.readings.push({ point, value, at });
      enter(run, value);
    } else {
      const [degrees, humidity] = [60 + dice.below(30), 30 + dice.below(50)];
      visit.air.push({ at, place: step.place, chamber: step.chamber?.name, unit: step.unit?.name, degrees, humidity });
      enter(run, degrees, humidity);
    }
    await run.flush();
    if (dice.chance(0.05)) {
      await run.close();
      await time.advance(20 * minute);
      run = await open();
    }
    await time.advance(2 * minute);
  }
  if (leavesAt < length) run.type("7");
  else await run.finish(true);
  await run.close();
  return leavesAt === length;
}

export async function visit(world, who) {
  const { site, time } = world;
  const known = (await who.look()).log.visits.map(({ id }) => id);
  const made = { at: time.now(), by: who.name, readings: [], air: [] };
  if (await walk(world, who, made)) made.doneAt = time.now();
  else await time.advance(2 * hour);
  made.id = (await who.look()).log.visits.find(({ id }) => !known.includes(id)).id;
  site.visits.push(made);
  who.touch(made);
}

/** On an odd minute, which no other visit's reading shares. */
const earlierTime = ({ dice, time }) => time.onTheMinute() - (1 + 2 * dice.below(day / minute)) * minute;

async function pastVisit(world, who) {
  const made = { id: world.dice.newId(), at: earlierTime(world), by: who.name, readings: [], air: [] };
  await who.save((context) => addPastVisit(context, made.id, { startedAt: instant(made.at), note: "" }), made.at);
  await walk(world, who, made, made.id);
  world.site.visits.push(made);
  world.site.corrections++;
  who.touch(made);
}

/** Gives `work` a visit that the phone holds as it stands, and counts a correction. */
const correcting = (work) => async (world, who) => {
  const made = world.dice.pick(world.site.visits.filter((each) => who.knowsAllOf(each) && each.readings.length > 1));
  if (!made) return false;
  const { log } = await who.look();
  const reading = world.dice.pick(made.readings);
  const logged = visitsOf(log).find(({ id }) => id === made.id);
  const point = log.points.find(({ name }) => name === reading.point.name);
  const record = logged.readings.find(({ pointId }) => pointId === point.id);
  await work(world, who, { made, logged, reading, point, record });
  world.site.corrections++;
  who.touch(made);
};

export const visitWork = {
  visit: { weight: 6, needsNoDate: true, work: visit },
  pastVisit: { weight: 1, work: pastVisit },
  redateVisit: {
    weight: 1.5,
    work: correcting(async (world, who, { made, logged }) => {
      const at = earlierTime(world) - 2 * hour;
      await who.save((context) => changeVisit(context, logged, { startedAt: instant(at) }), at);
      const shift = at - made.at;
      for (const each of [made, ...made.readings, ...made.air]) each.at += shift;
      if (made.doneAt) made.doneAt += shift;
    }),
  },
  deleteVisit: {
    weight: 0.5,
    work: correcting(async ({ site }, who, { made, logged }) => {
      await who.save((context) => deleteVisit(context, logged));
      site.visits.splice(site.visits.indexOf(made), 1);
    }),
  },
  correctReading: {
    weight: 1.5,
    work: correcting((_, who, { reading, point, record }) => {
      reading.value = reading.value > 15 ? reading.value - 7.5 : reading.value + 7.5;
      return who.save((context) => correctReading(context, point, record, { value: reading.value }));
    }),
  },
  deleteReading: {
    weight: 1,
    work: correcting((_, who, { made, reading, point, record }) => {
      made.readings.splice(made.readings.indexOf(reading), 1);
      return who.save((context) => deleteReading(context, point, record));
    }),
  },
  removePoint: {
    weight: 0.5,
    async work({ dice, site, time }, who) {
      const point = dice.pick(site.points.slice(2).filter(({ removedAt }) => !removedAt));
      if (!point) return false;
      point.removedAt = time.now();
      const fields = { retiredAt: instant(who.now()), retiredReason: "Cut out" };
      await who.save((context, { points }) =>
        retirePoint(
          context,
          points.find(({ name }) => name === point.name),
          fields,
        ),
      );
    },
  },
};
