// One thing that an insurer's reviewer looks for in a log.
import type { Company } from "../../records/company";
import type { JobLog } from "../../records/jobLog";
import type { FormType } from "../../records/signedForm";
import type { DoubleBooking } from "../doubleBookings";
import type { PointStatus } from "../dryStatus";
import type { Placement } from "../unitHistory";
import type { LoggedVisit } from "../visits";

/** What the checks share, worked out once. */
export interface Checked {
  log: JobLog;
  company: Pick<Company, "sizingFactors">;
  now: number;
  today: string;
  statuses: PointStatus[];
  /** Without those that were torn out. */
  inPlace: PointStatus[];
  /** Those that read anything. */
  visits: LoggedVisit[];
  placements: Placement[];
  doubleBookings: readonly DoubleBooking[];
  /** The dates up to today on which any unit ran. */
  runningDays: string[];
  /** What has a reason: a check's name, a space and a fact's key. */
  explained: ReadonlySet<string>;
}

export type Fix =
  | { to: "reading" | "point" | "tearOut"; pointId: string }
  | { to: "pastVisit"; day: string }
  /** A visit of single readings has no record, and its air goes with one of them. */
  | { to: "air"; visitId: string | undefined; readingId: string }
  | { to: "map"; roomId: string }
  | { to: "work"; workId: string }
  | { to: "form"; type: FormType }
  | { to: "chambers" | "photos" | "claim" };

export interface Fact {
  /** A reason covers the fact while it holds all of these, so they must change whenever there is more to explain. */
  keys: string[];
  /** Printed with a reason, so it gives figures and no verdict. */
  label: string;
  /** For the technician alone: it is never printed. */
  aside?: string;
  fix: Fix;
}

export interface Check {
  /** Left out, it applies all through the job. */
  stage?: "drying" | "ending";
  title(count: number): string;
  /** What the report calls it. */
  subject: string;
  advice: string;
  find(checked: Checked): Fact[];
}

/** For a check on the job as a whole. */
export const oneFact = (isSo: boolean, label: string, fix: Fix, keys = [""]): Fact[] =>
  isSo ? [{ keys, label, fix }] : [];
