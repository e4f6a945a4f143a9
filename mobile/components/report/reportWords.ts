// What the Report tab says of a version, and asks before it hands one over.
import { formatDateTime } from "@restoration/core/drying/calendar";
import { countOf } from "@restoration/core/records/labels";
import { versionCode } from "@restoration/core/report/versionChanges";
import type { Freshness, Staleness } from "@/services/reports/freshness";
import type { MissingPictures } from "@/services/reports/gatherPictures";
import type { ReportVersion } from "@/services/reports/versions";

export const versionDetail = ({ id, generatedAt, edition }: ReportVersion, timeZone: string) =>
  formatDateTime(generatedAt, timeZone) + (edition ? ` · ${versionCode(id)}` : "");

const causes = {
  changed: "The job has changed since this report.",
  gapsFilled: "Pictures that this report lacks have arrived.",
  unknown: "The job may have changed since this report.",
};

const verdictOn = (freshness: Freshness) =>
  freshness === "unknown" ? "This report may be out of date" : "This report is out of date";

export function describeFreshness(freshness: Freshness | undefined, canRebuild: boolean) {
  if (!freshness || freshness === "current") return null;
  if (canRebuild) return `${causes[freshness]} Download and Share make a new version.`;
  return `${verdictOn(freshness)}. Unlock the job to make a new version.`;
}

export const outdatedQuestion = (freshness: Staleness, obstacle: string, verb: string) => ({
  title: verdictOn(freshness),
  message: `${causes[freshness]} A new version cannot be made now.\n\n${obstacle}`,
  confirmLabel: `${verb} anyway`,
});

export const missingQuestion = ({ photos, logo }: MissingPictures) => ({
  title: "Some pictures are missing",
  message: [
    photos > 0 &&
      `${countOf(photos, "photo is", "photos are")} not on this phone and could not be downloaded. ` +
        "You may be offline, or a colleague's phone has yet to upload. The report will mark each gap.",
    logo && "The company's logo could not be downloaded, and will be left out.",
  ]
    .filter(Boolean)
    .join("\n\n"),
  confirmLabel: "Generate anyway",
});

export const dialogOpened =
  "The server did not print this report, so your browser's print dialog opened. " +
  "Choose Save as PDF there. That copy is not kept with the job.";
