// Prints a new version of a job's report, and keeps it on the phone and in the upload queue with what it was built from.
import { claimChangeIds } from "@restoration/core/records/claimChanges";
import { toInstant } from "@restoration/core/records/fields";
import { renderReport } from "@restoration/core/report/renderReport";
import { changesSince, versionCode } from "@restoration/core/report/versionChanges";
import { activityEntry } from "../editContext";
import type { ServiceBase } from "../ports";
import type { ReportFiles } from "../uploads/createReportFiles";
import type { FreshnessSources, Standing } from "./freshness";
import { gatherPictures, type MissingPictures, type ReportProgress } from "./gatherPictures";
import type { PrintingPorts } from "./ports";
import { nextNumber, printedName, type ReportVersion } from "./versions";

export interface ReportDependencies extends FreshnessSources, Pick<ServiceBase, "newId"> {
  reportFiles: ReportFiles;
  printing: PrintingPorts;
}

/** Asked before anything is printed. False calls the report off. */
export type AcceptMissing = (missing: MissingPictures) => Promise<boolean>;

interface Making extends Standing {
  acceptMissing: AcceptMissing;
  tell(progress: ReportProgress): void;
  /** Given back in place of a new version, unless a picture that it lacks can now be printed. */
  standIn?: ReportVersion;
}

/** Apart from `makeReport`, so that the photos' printed copies are freed before the parts are joined. */
async function print({ newId, photos, printing }: ReportDependencies, making: Making) {
  const { data, versions, outline, acceptMissing, tell, standIn } = making;
  const { missing, ...images } = await gatherPictures(photos, data.log, tell);
  const gaps = [...images.gaps, ...(missing.logo ? [data.company.id] : [])];
  if (standIn?.edition?.gaps.every((id) => gaps.includes(id))) return standIn;
  if (gaps.length > 0 && !(await acceptMissing(missing))) return "calledOff";

  tell({ step: "printing" });
  const edition = { ...outline, gaps, reportId: newId(), number: nextNumber(data.log, versions) };
  const [previous] = versions;
  const version = {
    name: `Version ${edition.number} (${versionCode(edition.reportId)})`,
    since: previous && { name: printedName(previous), changes: changesSince(previous.edition, edition) },
  };
  const rendered = renderReport({ ...data, ...images, version });
  const job = { onServer: { jobId: data.log.job.id }, paper: rendered.paper, wholeReport: () => rendered.html };
  const parts: Uint8Array[] = [];
  for (const html of rendered.parts()) {
    const part = await printing.printer.print({ ...job, html });
    if (!part) return "printDialog";
    parts.push(part);
  }
  return { parts, title: rendered.title, edition };
}

export async function makeReport(dependencies: ReportDependencies, making: Making) {
  const { clock, newId, records, reportFiles, printing } = dependencies;
  const { log, company, generatedAt } = making.data;
  const printed = await print(dependencies, making);
  if (typeof printed === "string" || !("parts" in printed)) return printed;

  making.tell({ step: "saving" });
  const { parts, title, edition } = printed;
  const bytes = await printing.joinParts(parts, { title, author: company.name, at: new Date(generatedAt) });
  const report = { id: edition.reportId, jobId: log.job.id, generatedAt: toInstant(generatedAt) };
  const entry = activityEntry(
    { now: clock.now(), newId },
    { jobId: log.job.id, topic: "report", text: "Report generated", edition, heldChanges: claimChangeIds(log) },
  );
  const sha256 = await reportFiles.keep({ ...report, bytes }, (tx) => records.saveWithin(tx, [entry]));
  return { ...report, sha256 };
}
