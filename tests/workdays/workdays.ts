// Two technicians work one job for some days, with poor signal and poor clocks.
import { openEstimates } from "@restoration/core/drying/estimatedTimes";
import { addTechnician, signUpOwner } from "@restoration/server/testing/accounts";
import { addChamber } from "@/services/drying/chamberEdits";
import { addPoint } from "@/services/drying/pointEdits";
import { settleEstimate } from "@/services/jobs/settleEstimate";
import { createDice } from "../simulation/dice";
import { VirtualTime } from "../simulation/VirtualTime";
import { callOrThrow } from "../support/seedRecords";
import { equipmentWork, place } from "./equipmentWork";
import { newSite } from "./model";
import { noteWork } from "./noteWork";
import { day, hour, instant, minute, Technician } from "./Technician";
import { visit, visitWork } from "./visitWork";

const allWork = { ...visitWork, ...equipmentWork, ...noteWork };
const workNeedingNoDate = Object.fromEntries(Object.entries(allWork).filter(([, { needsNoDate }]) => needsNoDate));

/** Midnight on each site, just before its clocks change or its year does. */
const beginnings = [
  ["America/Chicago", "2027-03-12T00:00:00-06:00"],
  ["America/Los_Angeles", "2027-12-29T00:00:00-08:00"],
  ["Australia/Adelaide", "2027-04-02T00:00:00+10:30"],
];

export async function beginJob(server, seed) {
  const dice = createDice(`workdays ${seed}`);
  const [timeZone, midnight] = beginnings[seed % beginnings.length];
  const time = new VirtualTime(Date.parse(midnight) + 7 * hour + 10_000);
  time.onTheMinute = () => time.now() - (time.now() % minute);
  server.now = time.now;
  const site = newSite(timeZone);
  const chambers = ["Kitchen", "Basement", "Hallway"];
  const world = { server, dice, time, site, chambers, jobId: dice.newId(), remarks: 0, story: [] };

  const owner = await signUpOwner(server, { tempUnit: "F", lengthUnit: "ft" });
  const accounts = { "Ana Sample": owner, "Ben Sample": await addTechnician(server, owner) };
  const crew = (world.crew = []);
  for (const [name, as] of Object.entries(accounts)) {
    await callOrThrow(server, "PUT /account/profile", { as, body: { name, certification: "" } });
    crew.push(await Technician.hire(name, as, world));
  }
  const [ana, ben] = crew;
  [ana.colleague, ben.colleague] = [ben, ana];

  await ana.sync();
  const fields = { clientName: "Sample Client", address: "1 Example Street", timeZone };
  await ana.device.workspace.records.save([{ entity: "job", id: world.jobId, fields }]);
  for (const name of chambers) await ana.save((context) => addChamber(context, { name, areaSqm: null }));
  for (const [index, name] of ["North wall", "Subfloor", "Ceiling", "Door frame"].entries()) {
    site.points.push({ name, goal: 15 });
    const point = { name, material: "Drywall", dryGoal: 15, dryStandard: null, scale: "WME" };
    await ana.save((context, log) => addPoint(context, { ...point, chamberId: log.chambers[index % 2].id }));
  }
  for (const label of ["DH-1", "DH-2", "AM-1", "AM-2"]) {
    site.units.push({ label, type: label.startsWith("DH") ? "dehumidifier" : "air_mover", stays: [] });
  }
  await place(world, ana);
  await meet(world);
  return Object.assign(world, { midnight: Date.parse(midnight) });
}

/** Both phones get a signal and the right time, and whoever is asked about estimated times confirms them. */
export async function meet({ crew }) {
  for (const who of crew) await setClock(who, 0);
  for (const estimate of openEstimates((await crew[1].look()).log)) {
    await crew[1].save((context) => settleEstimate(context, estimate, estimate.first));
  }
  for (const who of crew.toReversed()) await who.sync();
}

async function setClock(who, wrongBy) {
  who.wrongBy = wrongBy;
  await who.sync();
}

/** A clock that is out by hours or less is heard by the server at once: nothing else could tell the true time. */
async function mishap({ dice, time, story }, who, hasFarClocks) {
  const years = (count) =>
    new Date(time.now()).setUTCFullYear(new Date(time.now()).getUTCFullYear() + count) - time.now();
  if (who.wrongBy !== 0) {
    if (dice.chance(0.3)) await setClock(who, 0);
    else return;
  } else if (hasFarClocks && dice.chance(0.06))
    Object.assign(who, { wrongBy: years(dice.pick([1, -1])), isAdrift: true });
  else if (dice.chance(0.12))
    await setClock(who, dice.pick([-2 * minute, 5_000, 3 * hour, ...(hasFarClocks ? [years(1)] : [])]));
  else return;
  story.push(`${who.name}'s clock is ${who.wrongBy} ms out${who.isAdrift ? ", with no signal" : ""}`);
}

/** `hasFarClocks` lets a clock be a year out, which would lock a job that was unlocked for 28 days. */
export async function workDay(world, { hasFarClocks }) {
  const { dice, time, crew, story } = world;
  const waitUntil = (at) => time.advance(Math.max(0, at + 10_000 - time.now()));
  async function turn(name, work) {
    const who = dice.pick(crew);
    await mishap(world, who, hasFarClocks);
    const choices = who.isAdrift ? workNeedingNoDate : allWork;
    name ??= dice.weighted(choices);
    story.push(`${instant(time.now())} ${who.name}: ${name}`);
    if ((await (work ?? choices[name].work)(world, who)) === false) story.pop();
    if (dice.chance(who.isAdrift ? 0.1 : 0.35)) await who.sync().then(() => story.push(`${who.name} syncs`));
    else await who.failToSync();
  }

  await waitUntil(world.midnight + 8 * hour);
  world.midnight += day;
  for (let turns = 0; turns < 10 && time.now() < world.midnight - 4 * hour; turns++) {
    await time.advance((10 + 2 * dice.below(30)) * minute);
    await turn();
  }
  if (dice.chance(0.5)) await waitUntil(world.midnight - 8 * minute).then(() => turn("a late visit", visit));
}
