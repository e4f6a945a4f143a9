// Which records name a file that the server does not have.
import type { Fields } from "@restoration/core/records/defineEntity";
import { jobIdOf, kindOf, type EntityName, type SyncedRecord } from "@restoration/core/records/entities";
import type { UploadRow } from "@/database/tables/uploads";

export type NewUpload = Pick<UploadRow, "kind" | "id" | "jobId" | "sha256" | "madeAt">;

interface RecordedFile extends Pick<UploadRow, "id" | "jobId" | "sha256"> {
  entity: string;
  generatedAt: string | null;
  storedKey: string | null;
}

export function fileOf(record: SyncedRecord & Fields): RecordedFile {
  const text = (field = "") => (typeof record[field] === "string" ? record[field] : null);
  const { id, entity } = record;
  const storedKey = text(kindOf(entity).file?.keyField);
  return { id, entity, jobId: jobIdOf(record), sha256: text("sha256"), generatedAt: text("generatedAt"), storedKey };
}

export const lackingOnServer = (files: readonly RecordedFile[], now: string) =>
  files.flatMap(({ entity, id, jobId, sha256, generatedAt, storedKey }): NewUpload[] => {
    const { file } = kindOf(entity as EntityName);
    return file && !storedKey ? [{ kind: file.kind, id, jobId, sha256, madeAt: generatedAt ?? now }] : [];
  });
