// When a photo was taken, by what its file says.
import { minuteMs, timeAt } from "@restoration/core/drying/calendar";
import { toInstant } from "@restoration/core/records/fields";
import type { PickedImage } from "../uploads/ports";

/** Before this, the camera's clock was never set. */
const earliestBelievable = Date.UTC(2001, 0);
/** Another camera's clock may be a little ahead of this phone's. */
const believableLeadMs = 5 * minuteMs;

/** As EXIF writes a time, "2026:12:14 09:30:00", or as XMP does, "2026-12-14T09:30:00-06:00". */
const statedTime = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?/;

/** A time with no offset is read in the job's zone. With one that is missing, impossible or still to come, it is undated. */
export function captureTime({ exifTime, exifOffset }: PickedImage, timeZone: string, now: number) {
  const [, year, month, day, time, ownOffset] = statedTime.exec(exifTime ?? "") ?? [];
  const offset = ownOffset ?? /^[+-]\d\d:\d\d/.exec(exifOffset ?? "")?.[0];
  const wallTime = `${year}-${month}-${day}T${time}`;
  const stated = offset ? Date.parse(wallTime + offset) : timeAt(wallTime, timeZone);
  const undated = !(stated >= earliestBelievable && stated <= now + believableLeadMs);
  return { takenAt: toInstant(undated ? now : Math.min(now, stated)), undated };
}
