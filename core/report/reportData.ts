// What a report is made from.
import type { Company } from "../records/company";
import type { JobLog } from "../records/jobLog";
import type { Member } from "../records/member";

export type VersionChange = [label: string, text: string];

export interface ReportData {
  log: JobLog;
  company: Company;
  /** Removed members too, so that their work keeps their name. */
  members: readonly Member[];
  generatedAt: number;
  /** Left out where the report is laid out only to be compared. */
  version?: { name: string; since?: { name: string; changes: VersionChange[] } };
  /** A data URI. */
  logo: string | null;
  /** Data URIs by photo id. A photo that belongs in the report and is not here is printed as a marked gap. */
  pictures: ReadonlyMap<string, string>;
}

export const reportTitle = "Water damage drying report";

export const chamberName = ({ chambers }: Pick<JobLog, "chambers">, chamberId: string | null) =>
  chambers.find(({ id }) => id === chamberId)?.name ?? "";
