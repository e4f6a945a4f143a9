// Changes to what an insurer pays against. They are corrections once a report has gone out without them.
import type { Activity } from "./activity";
import type { JobLog } from "./jobLog";

/** The zone is among them because it changes every printed time. */
export const claimFields = ["category", "waterClass", "lossDate", "claimNumber", "timeZone"] as const;

export const claimChangeIds = ({ activities }: Pick<JobLog, "activities">) =>
  activities.filter(({ mark }) => mark === "claimChange").map(({ id }) => id);

/**
 * Worked out on reading, because the phone that made the change may not have known of a report, nor the phone that
 * made the report of the change.
 */
export function correctionsIn({ activities, reports }: Pick<JobLog, "activities" | "reports">): Set<Activity> {
  const reportEntries = activities.filter(({ kind }) => kind === "report");
  const isMissingFromReport = ({ id, at }: Activity) =>
    reportEntries.length > 0
      ? reportEntries.some(({ heldChanges }) => !heldChanges.includes(id))
      : reports.some(({ generatedAt }) => generatedAt < at);
  return new Set(
    activities.filter(
      (entry) => entry.mark === "correction" || (entry.mark === "claimChange" && isMissingFromReport(entry)),
    ),
  );
}
