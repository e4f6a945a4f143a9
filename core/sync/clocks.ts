// Turns the times of a phone whose clock may be wrong, and may have jumped since, into the server's.
import { dayMs, minuteMs } from "../drying/calendar";
import { allKinds, type Edit } from "../records/entities";
import { toInstant } from "../records/fields";

/** What one sync said of the time. The offset is the server's clock less the phone's. */
export interface ClockReading {
  serverTime: number;
  offsetMs: number;
}

/** A request may take this long to arrive, so a phone that seems no further behind is taken to be right. */
export const slowestRequestMs = 30_000;
/** Records saved together are stamped a millisecond apart, and so run a little ahead of the clock. */
export const allowedLeadMs = 2_000;

export const significantOffset = (offsetMs: number) =>
  offsetMs >= -allowedLeadMs && offsetMs <= slowestRequestMs ? 0 : offsetMs;

/** The server answered at some moment between sending and receiving; the smallest offset that fits is believed. */
export function readClock(serverTime: number, sentAt: number, receivedAt: number): ClockReading {
  const smallest = Math.min(Math.max(0, serverTime - receivedAt), serverTime - sentAt);
  return { serverTime, offsetMs: significantOffset(smallest) };
}

/** For a reply that was not just asked for. It cannot tell a delay from a changed clock, so it can only confirm an offset. */
export const confirmClock = ({ offsetMs }: ClockReading, serverTime: number, receivedAt: number) =>
  Math.abs(significantOffset(serverTime - receivedAt) - offsetMs) <= allowedLeadMs
    ? { serverTime, offsetMs }
    : undefined;

/** The phone's own guess, good for showing an edit until the server has judged it. */
export function likelyOffset(deviceNow: number, last: ClockReading | undefined) {
  if (!last) return 0;
  const isAfterLastSync = (offsetMs: number) => deviceNow + offsetMs >= last.serverTime - slowestRequestMs;
  const wasSetRight = last.offsetMs > dayMs && isAfterLastSync(0);
  return isAfterLastSync(last.offsetMs) && !wasSetRight ? last.offsetMs : 0;
}

const timesOf = new Map(
  allKinds.map(({ name, times }) => [
    name,
    Object.entries({ ...times, deletedAt: "stamped" }).filter(([, how]) => how !== "picked"),
  ]),
);

/**
 * Whether a time that is not said to be picked came from the clock, rather than from a calendar, a photo or a
 * colleague's record. An edit that says nothing of picking is judged by its seconds too: a picker gives none.
 */
function isFromClock(time: number, stampedAt: number, errorMs: number, saysNothing: boolean) {
  const distance = Math.abs(time - stampedAt);
  if (Math.abs(errorMs) > dayMs / 2) return distance <= Math.max(dayMs / 2, Math.abs(time - stampedAt - errorMs));
  return distance <= dayMs / 2 && !(saysNothing && time % minuteMs === 0 && distance >= minuteMs);
}

/** Moves the times that the clock gave by as much as it was wrong, and brings what cannot lie ahead back to `now`. */
export function correctTimes(edit: Edit, stampedAt: number, madeAt: number, now = Infinity): Edit {
  const given: Record<string, unknown> = edit.fields;
  const errorMs = madeAt - stampedAt;
  let fields = given;
  for (const [name, how] of timesOf.get(edit.entity) ?? []) {
    const text = given[name];
    if (typeof text !== "string" || edit.picked?.includes(name)) continue;
    const time = Date.parse(text);
    const moved = isFromClock(time, stampedAt, errorMs, !edit.picked) ? Math.max(0, time + errorMs) : time;
    const corrected = how === "stamped" && moved > now + allowedLeadMs ? now : moved;
    if (corrected !== time) fields = { ...fields, [name]: toInstant(corrected) };
  }
  return fields === given ? edit : ({ ...edit, fields } as Edit);
}
