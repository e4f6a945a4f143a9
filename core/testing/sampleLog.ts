// A job's log from a few sample records.
import { assembleJobLog } from "../records/jobLog";
import { sampleRecord } from "./sampleRecords";

export const logOf = (records, jobFields = {}) => assembleJobLog([sampleRecord("job", jobFields), ...records]);

/** A day and hour of January 2027, in UTC. The 4th is a Monday. */
export const january = (day, hour = 12, minute = 0) => new Date(Date.UTC(2027, 0, day, hour, minute)).toISOString();

/** One reading a day from the 4th on. */
export const dailyReadings = (point, values) =>
  values.map((value, index) => sampleRecord("reading", { pointId: point.id, value, takenAt: january(4 + index) }));
