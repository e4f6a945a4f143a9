import { equipmentName } from "../../records/equipment";
import { countOf } from "../../records/labels";
import { addDays, dayOf, formatShortDateTime, formatShortDay } from "../calendar";
import { countDry, isDryingDone } from "../dryStatus";
import { datesRunning } from "../equipmentTime";
import { sizeChamber } from "../sizing";
import { isRunning, type Placement } from "../unitHistory";
import { dryButRunning } from "../warningSigns";
import { oneFact, type Check } from "./check";

const fix = { to: "chambers" } as const;
const usualDryingDays = 5;

/** From 1 up, so that a reason still covers a count that has fallen, and not one that has risen. */
const upTo = (count: number, prefix: string) => Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

const runningOn = ({ id }: Placement, day: string) => `${id} ${day}`;

export const equipmentChecks = {
  dryButRunning: {
    stage: "drying",
    title: (count) => `${countOf(count, "dry chamber")} with equipment running`,
    subject: "Equipment running with every point at its goal",
    advice: "Days after the goal are seldom paid for. Take the equipment out, or say why it stays.",
    find: ({ log, statuses, placements, today }) =>
      dryButRunning(log, statuses, placements).map(({ chamber, running }) => ({
        keys: running.map((placement) => runningOn(placement, today)),
        label: `${chamber.name} (${countOf(running.length, "unit")})`,
        fix,
      })),
  },
  runningEquipment: {
    stage: "ending",
    title: (count) => `${countOf(count, "unit")} never removed`,
    subject: "Still on site",
    advice: "Equipment days are counted until a unit is taken out.",
    find: ({ placements }) =>
      placements.filter(isRunning).map((placement) => ({ keys: [placement.id], label: equipmentName(placement), fix })),
  },
  onTwoJobs: {
    title: (count) => `${countOf(count, "unit")} also logged on another job`,
    subject: "Logged on another job at the same time",
    advice: "Both jobs bill these hours. Correct the times on the one that is wrong, or say why both are right.",
    find: ({ log, doubleBookings }) =>
      doubleBookings.map(({ key, unit, otherJob, from }) => ({
        keys: [key],
        label: `${equipmentName(unit)} (from ${formatShortDateTime(from, log.job)})`,
        aside: `Also on the job for ${otherJob.clientName}`,
        fix,
      })),
  },
  ranPastGoal: {
    stage: "ending",
    title: (count) => `${countOf(count, "chamber")} with equipment days after the goal`,
    subject: "Equipment days after the goal",
    advice: "Correct the time if the equipment left sooner, or say why it stayed.",
    find: ({ log: { job, chambers }, statuses, placements, now, explained }) =>
      chambers.flatMap(({ id, name }) => {
        const own = statuses.filter(({ point }) => point.chamberId === id);
        const count = countDry(own);
        const [doneAt] = own
          .flatMap(({ point, drySince }) => point.retiredAt ?? drySince?.takenAt ?? [])
          .sort()
          .reverse();
        if (!doneAt || count.dry === 0 || !isDryingDone(count)) return [];
        const dryDay = dayOf(doneAt, job.timeZone);
        const here = placements.filter((placement) => placement.chamberId === id && !isRunning(placement));
        const daysAfter = (some: Placement[]) => datesRunning(some, job.timeZone, now).filter((day) => day > dryDay);
        // A reason for leaving a unit running holds until the next day's visit, and is not asked for twice.
        const hasReason = (unit: Placement, day: string) =>
          [day, addDays(day, -1)].some((given) => explained.has(`dryButRunning ${runningOn(unit, given)}`));
        if (here.every((unit) => daysAfter([unit]).every((day) => hasReason(unit, day)))) return [];
        const { length } = daysAfter(here);
        const label = `${name} (${countOf(length, "day")} after ${formatShortDay(dryDay, job)})`;
        return { keys: upTo(Math.min(length, 60), id), label, fix };
      }),
  },
  excessEquipment: {
    title: () => "More equipment than suggested",
    subject: "More than the starting estimate",
    advice:
      "The report prints the estimate beside what was placed. Check the rooms' sizes, or say why more was needed.",
    find: ({ log, company, placements }) =>
      log.chambers.flatMap((chamber) => {
        const sizing = sizeChamber(log, chamber, company);
        if (!sizing) return [];
        // While it runs, taking units out puts it right. Afterwards the report still shows the most that stood there.
        const isLive = placements.some((placement) => placement.chamberId === chamber.id && isRunning(placement));
        const { airMovers, dehumidifiers } = isLive ? sizing.excess : sizing.excessAtMost;
        return Object.entries({ "air mover": airMovers, dehumidifier: dehumidifiers }).flatMap(([type, count]) =>
          oneFact(count > 0, `${chamber.name} (by ${countOf(count, type)})`, fix, upTo(count, `${chamber.id} ${type}`)),
        );
      }),
  },
  longDrying: {
    title: () => `Drying for more than ${usualDryingDays} days`,
    subject: "Length of drying",
    advice: "Say what makes this one slow. You are asked again after each further week.",
    find({ runningDays: { length } }) {
      const weeks = Math.min(Math.max(0, Math.ceil((length - usualDryingDays) / 7)), 60);
      return oneFact(weeks > 0, `Equipment ran on ${length} days`, fix, upTo(weeks, "week"));
    },
  },
} satisfies Record<string, Check>;
