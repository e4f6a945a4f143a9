// Equipment. A technician logs what happened on site, whether or not their phone has heard what a colleague did there.
import { unitHistories } from "@restoration/core/drying/unitHistory";
import { moveEquipment, placeEquipment, removeAllEquipment, removeEquipment } from "@/services/drying/equipmentEdits";
import { correctPlacement, deletePlacement } from "@/services/drying/placementCorrections";
import { onSite } from "./model";
import { instant, minute } from "./Technician";

const shown = (log, { label }) => unitHistories(log).find((unit) => unit.label === label);
const chamberIn = ({ chambers }, name) => ({ chamberId: chambers.find((chamber) => chamber.name === name).id });

/** Saves at the form's own time, or at one picked a few minutes back, and gives the true time. */
async function saveAt({ dice, time }, who, build) {
  const picked = dice.chance(0.4) && time.onTheMinute() - 4 * minute;
  await who.save((context, log) => build(context, log, instant(picked || who.now())), ...(picked ? [picked] : []));
  return picked || time.now();
}

export async function place(world, who) {
  const { dice, site, chambers } = world;
  const units = site.units.filter((unit) => !onSite(unit) && who.knowsAllOf(unit) && dice.chance(0.6));
  if (units.length === 0) return false;
  const chamber = dice.pick(chambers);
  const details = units.map(({ type, label }) => ({ type, label }));
  const at = await saveAt(world, who, (context, log, placedAt) =>
    placeEquipment(context, { ...chamberIn(log, chamber), placedAt, removedAt: null, units: details }),
  );
  for (const unit of units) {
    unit.stays.push({ stops: [{ chamber, at }] });
    who.touch(unit, unit.stays.at(-1));
  }
}

const runningFor = ({ site }, who) => site.units.filter((unit) => onSite(unit) && who.knowsOf(onSite(unit)));

async function move(world, who) {
  const unit = world.dice.pick(runningFor(world, who));
  if (!unit) return false;
  const { stops } = onSite(unit);
  const seenIn = async (person) => {
    const { log } = await person.look();
    return log.chambers.find(({ id }) => id === shown(log, unit).latest.chamberId).name;
  };
  const taken = [stops.at(-1).chamber, await seenIn(who)];
  const chamber = world.dice.pick(world.chambers.filter((name) => !taken.includes(name)));
  const build = (context, log, at) => moveEquipment(context, shown(log, unit), chamberIn(log, chamber), at);
  stops.push({ chamber, at: await saveAt(world, who, build) });
  who.touch(unit);

  const { colleague } = who;
  if (world.dice.chance(0.3) && colleague.wrongBy === 0 && colleague.knowsOf(onSite(unit))) {
    await world.time.advance(2 * minute);
    await colleague.save((context, log) => build(context, log, instant(colleague.now())));
    colleague.touch(unit);
  }
}

async function takeOut(world, who) {
  const unit = world.dice.pick(runningFor(world, who));
  if (!unit) return false;
  onSite(unit).out = await saveAt(world, who, (context, log, at) => removeEquipment(context, [shown(log, unit)], at));
  who.touch(unit);
}

async function removeAll(world, who) {
  if (runningFor(world, who).length === 0) return false;
  const { log } = await who.look();
  const at = await saveAt(world, who, (context, _, time) => removeAllEquipment(context, time));
  const leaving = world.site.units.filter(onSite);
  for (const unit of leaving) onSite(unit).out = at;
  who.touch(...leaving, ...world.site.units.filter((unit) => shown(log, unit)?.running));
}

/** Gives `work` a unit's last stay and its placements. A crew corrects equipment once the phone has the whole story. */
const correcting = (suits, work) => async (world, who) => {
  const { units } = world.site;
  const unit = world.dice.pick(units.filter(({ stays, type }) => stays.length > 0 && suits(stays.at(-1), type)));
  if (!unit || !units.every(who.knowsAllOf)) return false;
  const stay = unit.stays.at(-1);
  const placements = shown((await who.look()).log, unit).placements.slice(-stay.stops.length);
  await work(world, who, { unit, stay, placements });
  world.site.corrections++;
  who.touch(...units);
  // The colleague is told, and so does not act on the mistake.
  await who.sync();
  if (!who.colleague.isAdrift) await who.colleague.sync();
};

const halfway = (from, to) => Math.floor((from + to) / 2 / minute) * minute;
const hasLongStop = ({ stops }) => stops.length > 1 && stops.at(-1).at - stops.at(-2).at > 4 * minute;

export const equipmentWork = {
  place: { weight: 5, work: place },
  move: { weight: 4, work: move },
  takeOut: { weight: 2.5, work: takeOut },
  removeAll: { weight: 2, work: removeAll },
  correctMove: {
    weight: 2,
    work: correcting(hasLongStop, ({ dice }, who, { stay: { stops }, placements }) => {
      const at = (stops.at(-1).at = halfway(stops.at(-2).at, stops.at(-1).at));
      const [side, field] = dice.pick([
        [placements.at(-1), "placedAt"],
        [placements.at(-2), "removedAt"],
      ]);
      return who.save((context) => correctPlacement(context, side, { [field]: instant(at) }), at);
    }),
  },
  deleteMove: {
    weight: 1.5,
    work: correcting(
      ({ stops }) => stops.length > 1,
      (_, who, { stay, placements }) => {
        stay.stops.pop();
        return who.save((context) => deletePlacement(context, placements.at(-1)));
      },
    ),
  },
  deletePlacement: {
    weight: 0.5,
    work: correcting(
      // A deleted dehumidifier would take its name off its outlet readings.
      ({ stops }, type) => stops.length === 1 && type === "air_mover",
      (_, who, { unit, placements }) => {
        unit.stays.pop();
        return who.save((context) => deletePlacement(context, placements[0]));
      },
    ),
  },
  correctRemoval: {
    weight: 2,
    work: correcting(
      ({ out }) => out !== undefined,
      ({ site }, who, { stay, placements }) => {
        const together = site.units.flatMap(({ stays }) => stays.filter(({ out }) => out === stay.out));
        const at = Math.floor(stay.out / minute) * minute - minute;
        for (const each of together) each.out = at;
        return who.save((context) => correctPlacement(context, placements.at(-1), { removedAt: instant(at) }), at);
      },
    ),
  },
};
