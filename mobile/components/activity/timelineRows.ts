// A job's activity as rows: newest first, under day headings, with a visit's many readings or photos folded into one.
import { dayOf } from "@restoration/core/drying/calendar";
import { groupBy } from "@restoration/core/drying/groupBy";
import { topicOf, type Activity } from "@restoration/core/records/activity";
import { countOf } from "@restoration/core/records/labels";

export type TimelineRow =
  | { type: "day"; key: string; day: string }
  | { type: "entry"; key: string; activity: Activity; inRun: boolean }
  | { type: "run"; key: string; newest: Activity; oldest: Activity; title: string; unfolded: boolean };

type Run = [Activity, ...Activity[]];

const shortestFoldedRun = 3;

const readings = (run: Run) => countOf(run.length, "reading");
const pointsAdded = (run: Run) => `${countOf(run.length, "point")} added`;
/** One entry may stand for several photos. */
const photosAdded = (run: Run) => `Photos added ${run.length} times`;

/** A correction is never folded away: it is what an insurer looks for. */
function runTitle(entry: Activity) {
  const topic = entry.mark === null && topicOf(entry);
  if (topic === "point") return entry.text.startsWith("Point added") ? pointsAdded : undefined;
  return topic === "reading" ? readings : topic === "photo" ? photosAdded : undefined;
}

function runsOf(activities: readonly Activity[]) {
  const runs: Run[] = [];
  for (const activity of activities) {
    const run = runs.at(-1);
    const title = runTitle(activity);
    if (run && title && title === runTitle(run[0]) && run[0].userId === activity.userId) run.push(activity);
    else runs.push([activity]);
  }
  return runs;
}

function rowsOfRun(run: Run, unfoldedKeys: ReadonlySet<string>): TimelineRow[] {
  const entries = (inRun: boolean) =>
    run.map((activity) => ({ type: "entry" as const, key: activity.id, activity, inRun }));
  const title = runTitle(run[0])?.(run);
  if (!title || run.length < shortestFoldedRun) return entries(false);

  const [newest] = run;
  const oldest = run.at(-1) ?? newest;
  // Named by its oldest entry, so that it stays unfolded as it grows.
  const key = `run ${oldest.id}`;
  const unfolded = unfoldedKeys.has(key);
  return [{ type: "run", key, newest, oldest, title, unfolded }, ...(unfolded ? entries(true) : [])];
}

/** Takes the activities oldest first, as a job's log holds them. */
export function timelineRows(activities: readonly Activity[], timeZone: string, unfoldedKeys: ReadonlySet<string>) {
  const days = groupBy([...activities].reverse(), ({ at }) => dayOf(at, timeZone));
  return [...days].flatMap(([day, ofDay]): TimelineRow[] => [
    { type: "day", key: day, day },
    ...runsOf(ofDay).flatMap((run) => rowsOfRun(run, unfoldedKeys)),
  ]);
}
