// Everything that one user in one company works with, put together.
import { LocalDatabase, type SqliteConnection } from "@/database/LocalDatabase";
import { createAccessService } from "./access/createAccessService";
import { createPurchaseService } from "./billing/createPurchaseService";
import { createCompanyExport } from "./export/createCompanyExport";
import { upgradeJobList } from "./jobs/upgradeJobList";
import { createPhotoLibrary } from "./photos/createPhotoLibrary";
import type { ServiceBase } from "./ports";
import { createRecordStore } from "./records/createRecordStore";
import { createReportService } from "./reports/createReportService";
import type { PrintingPorts } from "./reports/ports";
import { createSyncService } from "./sync/createSyncService";
import { createReportFiles } from "./uploads/createReportFiles";
import { createUploadQueue } from "./uploads/createUploadQueue";
import type { MediaPorts } from "./uploads/ports";

interface WorkspacePorts extends Omit<ServiceBase, "database"> {
  sqlite: SqliteConnection;
  media: MediaPorts;
  printing: PrintingPorts;
}

/** Nothing is sent or received until `start`. */
export async function openWorkspace({ sqlite, ...ports }: WorkspacePorts) {
  const base = { ...ports, database: await LocalDatabase.open(sqlite) };
  await upgradeJobList(base.database);
  const records = createRecordStore(base);
  const sync = createSyncService({ ...base, records });
  const access = await createAccessService({ ...base, sync });
  const purchases = createPurchaseService({ ...base, records, sync, access });
  const uploads = createUploadQueue({ ...base, records, sync });
  const photos = createPhotoLibrary({ ...base, records, uploads });
  const reportFiles = createReportFiles({ ...base, uploads });
  const reports = createReportService({ ...base, records, sync, access, uploads, photos, reportFiles });
  const companyExport = createCompanyExport({ ...base, sync });
  const loops = [sync, uploads, purchases];

  return {
    ...base,
    records,
    sync,
    access,
    purchases,
    uploads,
    photos,
    reportFiles,
    reports,
    companyExport,
    async start() {
      for (const loop of loops) await loop.start();
    },
    /** For when the app comes to the front, or the signal returns. */
    wake: () => loops.forEach((loop) => loop.wake()),
    async close() {
      companyExport.stop();
      await Promise.all(loops.map((loop) => loop.stop()));
      await base.database.close();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
