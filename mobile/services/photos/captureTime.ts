// When a photo was taken, by its EXIF.
import { offsetMs } from "@restoration/core/drying/calendar";
import { toInstant } from "@restoration/core/records/fields";
import type { PickedImage } from "../uploads/ports";

/** Before this, the camera's clock was never set. */
const earliestBelievable = Date.UTC(2001, 0);

/** A time with no offset is read in the job's zone. One that is missing, impossible or still to come is `now`. */
export function captureTime({ exifTime, exifOffset }: PickedImage, timeZone: string, now: number) {
  const [, year, month, day, time] = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(exifTime ?? "") ?? [];
  const offset = /^[+-]\d\d:\d\d/.exec(exifOffset ?? "")?.[0];
  const stated = Date.parse(`${year}-${month}-${day}T${time}${offset ?? "Z"}`);
  if (!(stated >= earliestBelievable)) return toInstant(now);
  return toInstant(Math.min(now, offset ? stated : stated - offsetMs(stated - offsetMs(stated, timeZone), timeZone)));
}
