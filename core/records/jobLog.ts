// Everything recorded for one job, in order, without what a deletion hides.
import type { Activity } from "./activity";
import type { AirReading } from "./airReading";
import type { Chamber } from "./chamber";
import type { EntityName, RecordOf, SyncedRecord } from "./entities";
import type { Equipment } from "./equipment";
import type { Job } from "./job";
import type { Photo } from "./photo";
import type { Reading } from "./reading";
import type { ReadingPoint } from "./readingPoint";
import type { Report } from "./report";

/** Each list runs from oldest to newest. */
export interface JobLog {
  job: Job;
  chambers: Chamber[];
  points: ReadingPoint[];
  readings: Reading[];
  airReadings: AirReading[];
  equipment: Equipment[];
  photos: Photo[];
  activities: Activity[];
  reports: Report[];
}

const compareText = (left: string, right: string) => (left < right ? -1 : Number(left > right));

/** Orders by a time and then by id, so that every device agrees on which record is the latest. */
export const byTime =
  <Field extends string>(field: Field) =>
  (left: Record<Field | "id", string>, right: Record<Field | "id", string>) =>
    compareText(left[field], right[field]) || compareText(left.id, right.id);

/** Takes a job and the records under it. Gives nothing when the job is missing or deleted. */
export function assembleJobLog(records: Iterable<SyncedRecord>): JobLog | undefined {
  const live = [...records].filter((record) => record.deletedAt === null);
  const all = <Name extends EntityName>(entity: Name) =>
    live.filter((record) => record.entity === entity) as RecordOf<Name>[];

  const [job] = all("job");
  if (!job) return undefined;

  const chambers = all("chamber").sort(byTime("createdAt"));
  const chamberIds = new Set(chambers.map((chamber) => chamber.id));
  const inLiveChamber = ({ chamberId }: { chamberId: string | null }) =>
    chamberId === null || chamberIds.has(chamberId);
  const points = all("readingPoint").filter(inLiveChamber).sort(byTime("createdAt"));
  const pointIds = new Set(points.map((point) => point.id));

  return {
    job,
    chambers,
    points,
    readings: all("reading")
      .filter((reading) => pointIds.has(reading.pointId))
      .sort(byTime("takenAt")),
    airReadings: all("airReading").filter(inLiveChamber).sort(byTime("takenAt")),
    equipment: all("equipment").filter(inLiveChamber).sort(byTime("placedAt")),
    // A deleted chamber's photos stay with the job.
    photos: all("photo")
      .map((photo) => (inLiveChamber(photo) ? photo : { ...photo, chamberId: null }))
      .sort(byTime("takenAt")),
    activities: all("activity").sort(byTime("at")),
    reports: all("report").sort(byTime("generatedAt")),
  };
}
