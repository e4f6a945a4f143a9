// Makes a job's PDF, keeps it on the phone and in the upload queue, and hands versions over.
import { AppError, messageFor } from "@restoration/core/protocol/errors";
import { toInstant } from "@restoration/core/records/fields";
import type { Job } from "@restoration/core/records/job";
import { reportFileName } from "@restoration/core/report/fileName";
import { renderReport } from "@restoration/core/report/renderReport";
import { createStore } from "zustand/vanilla";
import { explainFullDisk } from "@/database/storageFailure";
import { activityEntry } from "../editContext";
import type { PhotoLibrary } from "../photos/createPhotoLibrary";
import { toBase64 } from "../photos/dataUri";
import type { ServiceBase } from "../ports";
import type { ReportFiles } from "../uploads/createReportFiles";
import { gatherPictures, type MissingPictures, type ReportProgress } from "./gatherPictures";
import type { PrintingPorts, Sharing } from "./ports";
import { readReportable, type ReportSources } from "./readReportable";
import type { ReportFile } from "./versions";

interface Dependencies extends ReportSources, Pick<ServiceBase, "newId"> {
  photos: PhotoLibrary;
  reportFiles: ReportFiles;
  printing: PrintingPorts;
}

interface ReportState {
  making: (ReportProgress & { jobId: string }) | null;
  /** The last attempt, for a user who left the job while it ran. */
  failed: { jobId: string; message: string } | null;
}

/** Asked before anything is printed. False calls the report off. */
type AcceptMissing = (missing: MissingPictures) => Promise<boolean>;

type Reportable = Awaited<ReturnType<typeof readReportable>>;

export function createReportService(dependencies: Dependencies) {
  const { clock, newId, records, photos, reportFiles, printing } = dependencies;
  // One report at a time, because each holds all its photos in memory.
  const state = createStore<ReportState>(() => ({ making: null, failed: null }));

  /** Apart from `make`, so that the photos' printed copies are freed before the parts are joined. */
  async function print(data: Reportable, acceptMissing: AcceptMissing, tell: (progress: ReportProgress) => void) {
    const { missing, ...images } = await gatherPictures(photos, data.log, tell);
    if ((missing.photos > 0 || missing.logo) && !(await acceptMissing(missing))) return "calledOff";

    tell({ step: "printing" });
    const rendered = renderReport({ ...data, ...images });
    const job = { jobId: data.log.job.id, paper: rendered.paper, wholeReport: () => rendered.html };
    const parts: Uint8Array[] = [];
    for (const html of rendered.parts()) {
      const part = await printing.printer.print({ ...job, html });
      if (!part) return "printDialog";
      parts.push(part);
    }
    return { parts, title: rendered.title };
  }

  async function make(jobId: string, acceptMissing: AcceptMissing) {
    const tell = (progress: ReportProgress) => state.setState({ making: { jobId, ...progress }, failed: null });
    tell({ step: "checking" });
    const data = await readReportable(dependencies, jobId);
    const printed = await print(data, acceptMissing, tell);
    if (typeof printed === "string") return printed;

    tell({ step: "saving" });
    const about = { title: printed.title, author: data.company.name, at: new Date(data.generatedAt) };
    const bytes = await printing.joinParts(printed.parts, about);
    const report = { id: newId(), jobId, generatedAt: toInstant(data.generatedAt) };
    const entry = activityEntry({ now: clock.now(), newId }, { jobId, topic: "report", text: "Report generated" });
    const sha256 = await reportFiles.keep({ ...report, bytes }, (tx) => records.saveWithin(tx, [entry]));
    return { ...report, sha256 };
  }

  return {
    state,

    /** Gives the new report, or why there is none although nothing failed. */
    async generate(jobId: string, acceptMissing: AcceptMissing) {
      if (state.getState().making) throw new AppError("conflict", "Another report is being made. Try again after it");
      try {
        return await make(jobId, acceptMissing);
      } catch (failure) {
        const error = explainFullDisk(failure);
        state.setState({ failed: { jobId, message: messageFor(error) } });
        throw error;
      } finally {
        state.setState({ making: null });
      }
    },

    /** Resolves to false if the user calls it off. */
    async handOver(way: keyof Sharing, job: Job, report: ReportFile) {
      const { bytes } = await reportFiles.open(report);
      return printing.sharing[way]({ fileName: reportFileName(job, report.generatedAt), bytes });
    },

    /** For the preview, whose WebView takes only text. */
    readBase64: async (report: ReportFile) => toBase64((await reportFiles.open(report)).bytes),
  };
}
