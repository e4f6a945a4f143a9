// Everything that screens watch in the phone's database.
import { jobIdOf, type SyncedRecord } from "@restoration/core/records/entities";
import type { Job } from "@restoration/core/records/job";
import { assembleJobLog, type JobLog } from "@restoration/core/records/jobLog";
import { readProgressSources } from "../drying/progressSources";
import { readCompanyUnits, readDoubleBookings } from "../drying/readCompanyUnits";
import { readUsedMaterials } from "../drying/usedMaterials";
import { listJobs, type JobCounts } from "../jobs/jobList";
import type { Units } from "../sync/describeChange";
import { readUnsentWork, type UnsentWork } from "../sync/unsentWork";
import type { Query, Sources } from "./LiveQuery";

type Concerns = (record: SyncedRecord) => boolean;

/** Read again whenever a record that concerns it changes. */
const rereadQuery = <Data>(key: string, concerns: Concerns, read: Query<Data>["read"]): Query<Data> => ({
  key,
  read,
  watch: ({ records }, changed) => records.subscribe((heard) => heard.some(concerns) && changed()),
});

/** Read once, then patched from the store's events with no further query. */
function heldQuery<View>(
  key: string,
  concerns: Concerns,
  load: (sources: Sources) => Promise<SyncedRecord[]>,
  assemble: (records: SyncedRecord[], previous?: View) => View | undefined,
): Query<{ held: Map<string, SyncedRecord>; view: View | undefined }> {
  return {
    key,
    async read(sources) {
      const loaded = await load(sources);
      return { held: new Map(loaded.map((record) => [record.id, record])), view: assemble(loaded) };
    },
    watch: ({ records }, changed) =>
      records.subscribe((heard) =>
        changed((before) => {
          const { held, view } = before;
          // One that is held and no longer concerns the query has been moved.
          const ours = heard.filter((record) => held.has(record.id) || concerns(record));
          for (const record of ours) held.set(record.id, record);
          return ours.length > 0 ? { held, view: assemble([...held.values()].filter(concerns), view) } : before;
        }),
      ),
  };
}

const sameItems = (left: unknown, right: unknown) =>
  Array.isArray(left) &&
  Array.isArray(right) &&
  left.length === right.length &&
  left.every((item, index) => item === right[index]);

/** A list that did not change keeps its identity, so that what a screen derived from it is not worked out again. */
function reassembleJobLog(records: SyncedRecord[], previous?: JobLog): JobLog | undefined {
  const log = assembleJobLog(records);
  const unchanged = Object.entries(previous ?? {}).filter(([name, list]) =>
    sameItems(list, log?.[name as keyof JobLog]),
  );
  return log && { ...log, ...Object.fromEntries(unchanged) };
}

const isOf = (jobId: string | null) => (record: SyncedRecord) => jobIdOf(record) === jobId;

export const jobLogQuery = (jobId: string) =>
  heldQuery(`log ${jobId}`, isOf(jobId), ({ records }) => records.ofJob(jobId), reassembleJobLog);

/** The company, and every record of it that belongs to no job. */
export const companyQuery = heldQuery(
  "company",
  isOf(null),
  ({ records }) => records.ofCompany(),
  (records) => {
    const company = records.find((record) => record.entity === "company");
    return company && { company, records };
  },
);

export const jobQuery = (jobId: string | null) =>
  rereadQuery(
    `job ${jobId}`,
    ({ id }) => id === jobId,
    async ({ records }) => (jobId && (await records.find("job", jobId))) || null,
  );

export const jobListQuery = (search: string, limits: JobCounts) =>
  rereadQuery(
    `jobs ${Object.values(limits).join()} ${search}`,
    ({ entity }) => entity === "job" || (entity === "equipment" && search !== ""),
    ({ database }) => database.read((db) => listJobs(db, search, limits)),
  );

const placesUnits: Concerns = ({ entity }) => entity === "equipment" || entity === "chamber" || entity === "job";

export const companyUnitsQuery = rereadQuery("units", placesUnits, ({ database }) =>
  database.read((db) => readCompanyUnits(db)),
);

export const doubleBookingsQuery = (jobId: string) =>
  rereadQuery(`bookings ${jobId}`, placesUnits, ({ database }) => database.read((db) => readDoubleBookings(db, jobId)));

export const progressQuery = (job: Job) =>
  rereadQuery(`progress ${job.id}`, isOf(job.id), ({ database }) => readProgressSources(database, job));

export const usedMaterialsQuery = rereadQuery(
  "materials",
  ({ entity }) => entity === "readingPoint",
  ({ database }) => database.read(readUsedMaterials),
);

/** The queue in words, read again whenever it is counted again. */
export const unsentWorkQuery = (units: Units): Query<UnsentWork> => ({
  key: `unsent ${units.tempUnit} ${units.lengthUnit}`,
  read: ({ clock, database, identity }) => database.read((db) => readUnsentWork(db, identity, units, clock.now())),
  watch: ({ sync }, changed) => sync.state.subscribe((now, before) => now.byJob !== before.byJob && changed()),
});
