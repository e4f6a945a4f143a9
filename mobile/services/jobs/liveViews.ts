// The two things that screens keep in memory: an open job, and the company with its members.
import type { Company } from "@restoration/core/records/company";
import { jobIdOf } from "@restoration/core/records/entities";
import { assembleJobLog, type JobLog } from "@restoration/core/records/jobLog";
import type { Member } from "@restoration/core/records/member";
import type { RecordStore } from "../records/RecordStore";
import { LiveRecords } from "./LiveRecords";

export interface Roster {
  company: Company;
  /** Removed members too, so that their work keeps their name. */
  members: Member[];
}

const sameItems = (left: unknown, right: unknown) =>
  Array.isArray(left) &&
  Array.isArray(right) &&
  left.length === right.length &&
  left.every((item, index) => item === right[index]);

/** A list that did not change keeps its identity, so that what a screen derived from it is not worked out again. */
function keepUnchangedLists(log: JobLog, previous: JobLog): JobLog {
  const unchanged = Object.entries(previous).filter(([name, list]) => sameItems(list, log[name as keyof JobLog]));
  return { ...log, ...Object.fromEntries(unchanged) };
}

export const liveJobLog = (records: RecordStore, jobId: string) =>
  new LiveRecords<JobLog>({
    records,
    load: () => records.ofJob(jobId),
    includes: (record) => jobIdOf(record) === jobId,
    assemble(held, previous) {
      const log = assembleJobLog(held);
      return log && previous ? keepUnchangedLists(log, previous) : log;
    },
  });

export const liveRoster = (records: RecordStore, companyId: string) =>
  new LiveRecords<Roster>({
    records,
    async load() {
      const [company, members] = await Promise.all([records.find("company", companyId), records.members()]);
      return company ? [company, ...members] : members;
    },
    includes: ({ entity }) => entity === "company" || entity === "member",
    assemble(held) {
      const company = held.find((record) => record.entity === "company");
      return company && { company, members: held.filter((record) => record.entity === "member") };
    },
  });
