// What people wrote and corrected, and how to read the report.
import { dayOf, formatDay, formatTime } from "../drying/calendar";
import { openEstimates } from "../drying/estimatedTimes";
import type { Activity } from "../records/activity";
import { correctionsIn } from "../records/claimChanges";
import { byTime } from "../records/jobLog";
import { authorName, disclaimer } from "../records/labels";
import { markup, typed, type Content } from "./markup";
import { facts, sectionHeading, subline, table } from "./parts";
import type { ReportData } from "./reportData";

export const notesSection = ({ log: { job } }: ReportData) =>
  job.notes && markup`<section>${sectionHeading("Job notes")}<p class="notes typed">${job.notes}</p></section>`;

export function activitySection({ log, members }: ReportData) {
  const { activities, job } = log;
  const corrections = correctionsIn(log);
  const estimates = new Map(openEstimates(log).map((estimate) => [estimate.entry, estimate]));

  function printed(entry: Activity): [what: Content, text: string] | undefined {
    const estimate = estimates.get(entry);
    if (estimate) return [markup`<b>Estimated times</b>`, `${entry.text}: ${estimate.work}, ${estimate.span}`];
    if (corrections.has(entry)) return [markup`<b>Correction</b>`, entry.text];
    return entry.kind === "note" && entry.mark === null ? ["Note", entry.text] : undefined;
  }

  const paragraph = (text: string | undefined) => markup`<p class="typed">${text}</p>`;
  const entries = [
    ...activities.flatMap((entry) => {
      const [what, text] = printed(entry) ?? [];
      return what ? { id: entry.id, at: entry.at, userId: entry.userId, what, words: paragraph(text) } : [];
    }),
    ...log.reasons.map(({ id, givenAt: at, givenBy: userId, about, text }) => {
      return { id, at, userId, what: "Reason", words: [paragraph(text), subline(typed(about))] };
    }),
  ];
  const rows = entries
    .sort(byTime("at"))
    .map(({ at, userId, what, words }) => [
      [formatDay(dayOf(at, job.timeZone)), subline(formatTime(at, job.timeZone))],
      [what, subline(typed(authorName(members, userId)))],
      words,
    ]);
  if (rows.length === 0) return null;
  const columns = [{ head: "When", width: 14 }, { head: "What and who", width: 26 }, { head: "Entry" }];
  return markup`<section>${sectionHeading("Activity", "Notes, reasons and corrections")}${table(columns, [{ rows }])}</section>`;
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
