// Each visit: when, by whom, how much it read, and its note.
import { airLog } from "../drying/airLog";
import { formatFullDay } from "../drying/calendar";
import { formatVisitHours, visitsOf } from "../drying/visits";
import { authorName } from "../records/labels";
import { markup, typed } from "./markup";
import { sectionHeading, table } from "./parts";
import type { ReportData } from "./reportData";

export function visitSection({ log, members }: ReportData) {
  const visits = visitsOf(log);
  // As the air tables list them, with the air that was entered beside a moisture reading.
  const airCounts = new Map(airLog(log, visits).map(({ id, entries }) => [id, entries.length]));
  const rows = visits.map((visit) => [
    formatFullDay(visit.day),
    formatVisitHours(visit, log.job.timeZone),
    [
      markup`<p>${typed(visit.who.map((userId) => authorName(members, userId)).join(", "))}</p>`,
      visit.note && markup`<p class="typed">${visit.note}</p>`,
    ],
    visit.readings.length,
    airCounts.get(visit.id) ?? 0,
  ]);
  if (rows.length === 0) return null;
  const count = { width: 12, align: "right" } as const;
  const columns = [{ head: "Day", width: 19 }, { head: "Time", width: 21 }, { head: "By, and note" }];
  return markup`<section>${sectionHeading("Visits", "Each counts on the day it began")}
    ${table([...columns, { head: "Moisture readings", ...count }, { head: "Air readings", ...count }], [{ rows }])}</section>`;
}
