// What exported files are called. Each name is unique by a number or an id, never by what somebody typed.
import { dayOf } from "../drying/calendar";
import type { Job } from "../records/job";
import type { JobLog } from "../records/jobLog";
import { safeWords } from "../report/fileName";
import { photoGroups, photoNumbers } from "../report/photoOrder";

export const jobFolderName = ({ id, clientName, createdAt, timeZone }: Job) =>
  `${dayOf(createdAt, timeZone)} ${safeWords(clientName) || "Job"} ${id.slice(-12)}`;

/** "Sample Client - Quantities 2027-01-04.csv" */
export const exportFileName = (whose: string, what: string, day: string, extension: string) =>
  `${safeWords(whose) || "Export"} - ${what} ${day}.${extension}`;

/** By id. "003 Kitchen - Standing water.jpg" is the report's photo 3. */
export function photoFileNames(log: JobLog) {
  const numbers = photoNumbers(log);
  let others = 0;
  const names = photoGroups(log).flatMap(({ name, photos }) =>
    photos.map(({ id, caption }) => {
      const number = numbers.get(id)?.toString().padStart(3, "0") ?? `Unnumbered ${++others}`;
      return [id, `${number} ${safeWords(caption ? `${name} - ${caption}` : name)}.jpg`] as const;
    }),
  );
  return new Map(names);
}
