import type { JobLog } from "../../records/jobLog";
import { countOf } from "../../records/labels";
import type { Reading } from "../../records/reading";
import type { ReadingPoint } from "../../records/readingPoint";
import type { PointStatus } from "../dryStatus";
import { pinOf } from "../moistureMap";
import { pointLabel, roomOf } from "../points";
import { formatMoisture } from "../units";
import { wetTrends } from "../warningSigns";
import type { Check, Fact } from "./check";

/** Each further reading, or a corrected one, is a new fact. */
const readingFact = (log: JobLog, point: ReadingPoint, latest: Reading, against: string): Fact => ({
  keys: [`${latest.id} ${latest.value}`],
  label: `${pointLabel(log, point)} at ${formatMoisture(latest.value, point.scale)} (${against})`,
  fix: { to: "reading", pointId: point.id },
});

const lacking = (log: JobLog, statuses: readonly PointStatus[], lacks: (point: ReadingPoint) => boolean): Fact[] =>
  statuses
    .filter(({ point }) => lacks(point))
    .map(({ point }) => ({ keys: [point.id], label: pointLabel(log, point), fix: { to: "point", pointId: point.id } }));

export const pointChecks = {
  notDrying: {
    stage: "drying",
    title: (count) => `${countOf(count, "point")} stalled or rising`,
    subject: "No lower than at an earlier visit",
    advice: "Choose a point to read it again. If the figure is right, say what you found or changed.",
    find: ({ log, statuses, visits }) =>
      wetTrends(statuses, visits).flatMap(({ point, latest, previous, earlier, isStalled, isRising }) => {
        const before = isRising ? previous : isStalled && earlier;
        return before ? readingFact(log, point, latest, `was ${formatMoisture(before.value, point.scale)}`) : [];
      }),
  },
  wetPoints: {
    stage: "ending",
    title: (count) => `${countOf(count, "point")} still wet`,
    subject: "Above its goal",
    advice: "Choose a point to read it. If its material was torn out, retire it with the pencil on its chart.",
    find: ({ log, inPlace }) =>
      inPlace.flatMap(({ point, state, latest }) =>
        state === "wet" && latest
          ? readingFact(log, point, latest, `goal ${formatMoisture(point.dryGoal, point.scale)}`)
          : [],
      ),
  },
  noDryStandard: {
    title: (count) => `${countOf(count, "point")} with no dry standard`,
    subject: "No dry standard",
    advice: "Read the same material where it never got wet. That figure supports the goal.",
    find: ({ log, inPlace }) => lacking(log, inPlace, ({ dryStandard }) => dryStandard === null),
  },
  noPin: {
    title: (count) => `${countOf(count, "point")} with no pin`,
    subject: "Not on a map",
    advice: "A pin ties the readings to a place. A point needs a room first: add rooms under Chambers.",
    find: ({ log, inPlace }) =>
      inPlace.flatMap(({ point }): Fact | [] => {
        if (pinOf(log, point)) return [];
        const room = roomOf(log, point);
        const hasRooms = log.rooms.some(({ chamberId }) => chamberId === point.chamberId);
        const toRoom = hasRooms ? ({ to: "point", pointId: point.id } as const) : ({ to: "chambers" } as const);
        return { keys: [point.id], label: pointLabel(log, point), fix: room ? { to: "map", roomId: room.id } : toRoom };
      }),
  },
  noMeter: {
    stage: "ending",
    title: (count) => `${countOf(count, "point")} with no material or no meter`,
    subject: "No material or no meter named",
    advice: "A figure means little without what was read, and with what.",
    find: ({ log, inPlace }) => lacking(log, inPlace, ({ material, meter }) => material === "" || meter === ""),
  },
} satisfies Record<string, Check>;
