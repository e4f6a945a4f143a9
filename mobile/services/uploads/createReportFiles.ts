// Report PDFs on this phone: those made here, which are queued, and those fetched from the server.
import { AppError } from "@restoration/core/protocol/errors";
import { getReportEndpoint } from "@restoration/core/protocol/media";
import { formatBytes, limits } from "@restoration/core/records/limits";
import type { Report } from "@restoration/core/records/report";
import type { Transaction } from "@/database/LocalDatabase";
import { uploadRows } from "@/database/tables/uploads";
import type { UploadQueue } from "./createUploadQueue";
import { reportPath } from "./paths";
import type { Bytes, MediaPorts } from "./ports";

type NamedReport = Pick<Report, "id" | "jobId" | "generatedAt">;

export function createReportFiles({ media, uploads }: { media: MediaPorts; uploads: UploadQueue }) {
  const has = async ({ id }: Pick<Report, "id">) => (await media.files.uriOf(reportPath(id))) !== undefined;

  return {
    has,

    /** Gives its hash. `generatedAt` should be by the server's clock as last known: the newest report is the one generated last. */
    async keep(
      { id, jobId, generatedAt, bytes }: NamedReport & { bytes: Bytes },
      alongside?: (tx: Transaction) => Promise<void>,
    ) {
      if (bytes.length > limits.pdfBytes) {
        const limit = formatBytes(limits.pdfBytes);
        throw new AppError("too_large", `The report is over the limit of ${limit}. Leave some photos out of it`);
      }
      const sha256 = await media.sha256(bytes);
      await uploads.keep({ [reportPath(id)]: bytes }, async (tx) => {
        await uploads.enqueue(tx, { kind: "report", id, jobId, sha256, madeAt: generatedAt });
        await alongside?.(tx);
      });
      return sha256;
    },

    /** A PDF that is whole on the phone needs neither a connection nor the right to download. */
    async open({ id, jobId, generatedAt, sha256 }: NamedReport & { sha256: string | null }) {
      const path = reportPath(id);
      const held = await media.files.read(path);
      if (held && (!sha256 || (await media.sha256(held)) === sha256)) return { bytes: held };

      if (held && uploads.state.getState().unsent.some((upload) => upload.id === id)) {
        // The only copy, which the server would refuse for ever.
        await uploads.discard(id);
        throw new AppError("file_unreadable", "This report was damaged on the phone. Generate it again");
      }
      const remote = { endpoint: getReportEndpoint, params: { id: jobId }, query: { id }, sha256 };
      // The row lets this phone send the PDF back to a server that was restored without it.
      const row = { kind: "report", id, jobId, sha256, madeAt: generatedAt, state: "done" } as const;
      await uploads.fetchAndKeep(path, remote, ({ db }) => db.insert(uploadRows).values(row).onConflictDoNothing());
      const bytes = await media.files.read(path);
      if (!bytes) throw new AppError("deleted");
      return { bytes };
    },
  };
}

export type ReportFiles = ReturnType<typeof createReportFiles>;
