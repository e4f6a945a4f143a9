// What a certificate says of the log. Nobody types any of it but a reason, so it cannot call a wet or unread point dry.
import { airLog } from "../drying/airLog";
import { dayOf, formatDateTime, formatDay } from "../drying/calendar";
import { countDry, dryingOutcome, isDryingDone, pointStatuses, type PointStatus } from "../drying/dryStatus";
import { airPlaceName } from "../drying/outlets";
import { materialBeside, pointLabel, roomOf } from "../drying/points";
import { formatFigure, formatHumidity, formatMoisture, formatTemperature } from "../drying/units";
import type { JobLog } from "../records/jobLog";
import { countOf } from "../records/labels";
import type { TempUnit } from "../records/measures";
import { chamberName } from "../report/reportData";
import { joinRows, type FormRow } from "./rows";
import { unitsOf } from "./standing";

/** What the technician says of a job that has not dried. */
export interface Ending {
  earlyRemoval: boolean;
  reason: string;
}

const listed = (...parts: (string | false)[]) => parts.filter(Boolean).join(", ");

/** What stands between the log and a plain certificate. */
export function looseEnds(log: JobLog) {
  const count = countDry(pointStatuses(log));
  const running = unitsOf(log).filter((unit) => unit.running).length;
  return { count, isDone: isDryingDone(count), notDry: count.total - count.dry - count.removed, running };
}

function pointRow(log: JobLog, { point, state, latest }: PointStatus): FormRow {
  const on = (time: string) => `on ${formatDay(dayOf(time, log.job.timeZone))}`;
  const place = listed(
    pointLabel(log, point),
    materialBeside(point),
    roomOf(log, point)?.name ?? chamberName(log, point.chamberId),
  );
  if (state === "removed") return [place, listed(`Removed ${on(point.retiredAt ?? "")}`, point.retiredReason)];
  const reading = latest ? `${formatMoisture(latest.value, point.scale)} ${on(latest.takenAt)}` : "Not read";
  return [place, `${reading}, goal ${formatMoisture(point.dryGoal, point.scale)}`];
}

function lastAir(log: JobLog, tempUnit: TempUnit) {
  const visit = airLog(log).at(-1);
  const rows = (visit?.entries ?? []).map((entry): FormRow => {
    const { chamberId, tempC, rhPct, gpp } = entry;
    return [
      listed(airPlaceName(entry), chamberName(log, chamberId)),
      listed(
        tempC !== null && formatTemperature(tempC, tempUnit),
        rhPct !== null && `${formatHumidity(rhPct)} RH`,
        gpp !== null && `${formatFigure(gpp)} GPP`,
      ),
    ];
  });
  return { heading: `Last air readings, ${visit && formatDateTime(visit.startedAt, log.job.timeZone)}`, rows };
}

function sentences(log: JobLog, { earlyRemoval, reason }: Ending) {
  const { count, isDone, notDry, running } = looseEnds(log);
  const unread = pointStatuses(log).filter(({ state }) => state === "unread").length;
  return [
    earlyRemoval && "The customer asked for the equipment to be taken out before drying was finished.",
    count.total > 0 ? `${dryingOutcome(count)}.` : "No moisture readings were taken.",
    notDry > unread && `${countOf(notDry - unread, "point is", "points are")} not dry.`,
    unread > 0 && `${countOf(unread, "point was", "points were")} not read.`,
    !isDone && "This form does not certify that the property is dry.",
    !isDone && reason && `Reason: ${reason}`,
    running > 0
      ? `${countOf(running, "unit of equipment is", "units of equipment are")} still on site.`
      : unitsOf(log).length > 0 && "All equipment has been taken out.",
  ];
}

export function certificateFindings(log: JobLog, tempUnit: TempUnit, ending: Ending) {
  const statuses = pointStatuses(log);
  const points = (heading: string, wanted: PointStatus["state"]) => ({
    heading,
    rows: statuses.filter(({ state }) => state === wanted).map((status) => pointRow(log, status)),
  });
  const lists = [
    points("Points not dry", "wet"),
    points("Points not read", "unread"),
    points("Points at goal", "dry"),
    points("Points removed", "removed"),
    lastAir(log, tempUnit),
  ];
  return {
    findings: sentences(log, ending).filter(Boolean).join("\n"),
    lists: lists.flatMap(({ heading, rows }) => (rows.length > 0 ? { heading, rows: joinRows(rows) } : [])),
  };
}
