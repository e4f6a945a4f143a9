// With the wrong DATA_DIR, or its disk unmounted, a backup would look whole and hold no photo.
import { existsSync } from "node:fs";
import { join } from "node:path";
import { dayMs } from "@restoration/core/drying/calendar";
import { toInstant } from "@restoration/core/records/fields";
import { fileKey } from "../media/storageKeys";
import { holdsRows, withPostgres } from "./withPostgres";

/** A running server soon takes the key from a record whose file is gone, so one that is a day old counts without it. */
const sampleOfFiles = `
  select entity, company_id as "companyId", job_id as "jobId", id from records file
  where entity in ('photo', 'report') and data ->> 'deletedAt' is null
    and (coalesce(data ->> 'remoteKey', data ->> 'storageKey') is not null or data ->> 'createdAt' < $1)
    and exists (
      select from records job
      where job.company_id = file.company_id and job.id = file.job_id and job.data ->> 'deletedAt' is null
    )
  order by random() limit 200`;

export const lacksMostFiles = (databaseUrl: string, dataDir: string) =>
  withPostgres(databaseUrl, async (client) => {
    if (!(await holdsRows(client, "records"))) return false;
    const { rows } = await client.query<Parameters<typeof fileKey>[0]>(sampleOfFiles, [toInstant(Date.now() - dayMs)]);
    return rows.filter((row) => !existsSync(join(dataDir, "media", fileKey(row)))).length > rows.length / 2;
  });
