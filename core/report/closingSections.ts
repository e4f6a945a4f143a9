// What people wrote and corrected, and how to read the report.
import { dayOf, formatDay, formatTime } from "../drying/calendar";
import { authorName, disclaimer } from "../records/labels";
import { markup, typed } from "./markup";
import { facts, sectionHeading, subline, table } from "./parts";
import type { ReportData } from "./reportData";

export function activitySection({ log: { activities, job }, members }: ReportData) {
  const rows = activities
    .filter(({ kind, mark }) => mark === "correction" || (kind === "note" && mark === null))
    .map(({ at, userId, mark, text }) => [
      [formatDay(dayOf(at, job.timeZone)), subline(formatTime(at, job.timeZone))],
      [mark ? markup`<b>Correction</b>` : "Note", subline(typed(authorName(members, userId)))],
      markup`<p class="typed">${text}</p>`,
    ]);
  if (rows.length === 0) return null;
  const columns = [{ head: "When", width: 14 }, { head: "What and who", width: 26 }, { head: "Entry" }];
  return markup`<section>${sectionHeading("Activity", "Notes and corrections")}${table(columns, [{ rows }])}</section>`;
}

export const aboutSection = ({ log: { job, points } }: ReportData) => markup`<div class="about whole">
  <h3>About this report</h3>
  ${facts([
    ["Times", `All dates and times are in the job's time zone, ${job.timeZone}.`],
    [
      "Moisture",
      points.length > 0 &&
        "A point is dry when its latest reading is at or below its goal. % WME is wood moisture equivalent and " +
          "REF is the meter's reference scale; the two do not convert.",
    ],
    ["Air", "GPP is grains of water per pound of dry air. It assumes sea-level pressure (101.325 kPa)."],
    ["Disclaimer", disclaimer],
  ])}</div>`;
