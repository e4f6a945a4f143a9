// When a request's edits were really made. Each lies between the phone's last sync before it and the request.
import { dayMs, minuteMs } from "../drying/calendar";
import { allowedLeadMs, slowestRequestMs, type ClockReading } from "./clocks";

export interface Stamp {
  stampedAt: number;
  /** The phone's last sync before the edit. */
  clock?: ClockReading;
}

export interface EditTime {
  madeAt: number;
  /** Set when the time is a guess that a person should confirm: the index of the first edit that shares the guess. */
  guessedWith?: number;
}

/** Edits in a row whose times no sync can tell, stamped by a clock that ran evenly from `first` to `last`. */
interface Run {
  index: number;
  count: number;
  first: number;
  last: number;
  clock?: ClockReading;
}

const yearMs = 365 * dayMs;

const earliestAfter = (clock: ClockReading | undefined, request: ClockReading) =>
  Math.max(0, clock ? Math.min(clock.serverTime, request.serverTime) : 0);

/** The last sync's offset is believed if it puts the edit in its window, and otherwise this request's. */
function knownTime({ stampedAt, clock }: Stamp, request: ClockReading) {
  const earliest = Math.max(0, earliestAfter(clock, request) - slowestRequestMs);
  for (const { offsetMs } of clock ? [clock, request] : [request]) {
    const time = stampedAt + offsetMs;
    if (time >= earliest && time <= request.serverTime + allowedLeadMs) return time;
  }
  return undefined;
}

function unknownRuns(stamps: readonly Stamp[], known: readonly (number | undefined)[], request: ClockReading) {
  const runs: Run[] = [];
  for (const [index, { stampedAt, clock }] of stamps.entries()) {
    if (known[index] !== undefined) continue;
    const run = runs.at(-1);
    const continues =
      run &&
      run.index + run.count === index &&
      run.clock?.serverTime === clock?.serverTime &&
      stampedAt >= run.last &&
      stampedAt - run.first <= request.serverTime - earliestAfter(clock, request);
    if (continues) Object.assign(run, { count: run.count + 1, last: stampedAt });
    else runs.push({ index, count: 1, first: stampedAt, last: stampedAt, clock });
  }
  return runs;
}

/** A date set by hand is usually out by whole years or days, and the time of day still right. */
function calendarShifts({ last }: Run, to: number) {
  const years = Math.round((to - last) / yearMs);
  const date = new Date(last);
  const wholeYears = years === 0 ? [] : [date.setUTCFullYear(date.getUTCFullYear() + years) - last, years * yearMs];
  return [...wholeYears, Math.floor((to - last) / dayMs) * dayMs];
}

/** How far to move a run so that it lies between two times. */
function shiftInto(run: Run, from: number, to: number, { serverTime, offsetMs }: ClockReading) {
  const [least, most] = [from - run.first, to - run.last];
  const nearest = Math.min(Math.max(offsetMs, least), most);
  if (!run.clock || Math.abs(nearest - offsetMs) < dayMs) return nearest;
  const latest = to === serverTime ? to + allowedLeadMs : to;
  return calendarShifts(run, latest).find((shift) => shift >= least && run.last + shift <= latest) ?? nearest;
}

/** Edits stamped while the clock was wrong, and right again before the request, keep their order and their spacing. */
export function trueEditTimes(stamps: readonly Stamp[], request: ClockReading): EditTime[] {
  const known = stamps.map((stamp) => knownTime(stamp, request));
  const times: EditTime[] = known.map((madeAt = 0) => ({ madeAt }));
  const runs = unknownRuns(stamps, known, request);

  // Each run leaves room for those that follow it.
  const ends = new Map<Run, number>();
  let end = request.serverTime;
  for (const run of [...runs].reverse()) {
    const next = known[run.index + run.count];
    // A client that tells nothing of its clock may send its edits in any order.
    if (next !== undefined) end = run.clock ? Math.min(next, request.serverTime) : request.serverTime;
    ends.set(run, end);
    end -= run.last - run.first + 1;
  }

  for (const [run, to] of [...ends].reverse()) {
    const earliest = earliestAfter(run.clock, request);
    const from = Math.max(earliest, (times[run.index - 1]?.madeAt ?? -1) + 1);
    const inWindow = Math.max(0, earliest - slowestRequestMs) - run.first;
    const shift = Math.max(inWindow, shiftInto(run, from, to, request));
    const guessedWith = Math.abs(shift - request.offsetMs) > minuteMs ? run.index : undefined;
    for (const [offset, { stampedAt }] of stamps.slice(run.index, run.index + run.count).entries()) {
      times[run.index + offset] = { madeAt: stampedAt + shift, guessedWith };
    }
  }
  return times;
}
