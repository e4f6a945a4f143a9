// How a version is named, and what the summary says has changed since the one before.
import type { Edition, Outline } from "../records/edition";
import { summaryTotals } from "./outline";
import type { VersionChange } from "./reportData";

/** Tells apart two reports that took the same number on phones that were offline. */
export const versionCode = (reportId: string) => reportId.slice(-6).toUpperCase();

function figureChanges(before: Outline, now: Outline) {
  const valueIn = ({ figures }: Outline, label: string) => figures.find((each) => each.label === label)?.value ?? "0";
  const labels = new Set([...now.figures, ...before.figures].map(({ label }) => label));
  return [...labels].flatMap((label): VersionChange[] => {
    const [was, is] = [valueIn(before, label), valueIn(now, label)];
    return was === is ? [] : [[label, `${is}, was ${was}`]];
  });
}

function partChanges(before: Outline, now: Outline): VersionChange[] {
  const hashesOf = ({ parts }: Outline) => new Map(parts.map(({ title, hash }) => [title, hash]));
  const [was, is] = [hashesOf(before), hashesOf(now)];
  const added = [...is.keys()].filter((title) => !was.has(title));
  const dropped = [...was.keys()].filter((title) => !is.has(title));
  const revised = [...is.keys()].filter((title) => was.has(title) && was.get(title) !== is.get(title));
  const isExplained = added.length + dropped.length + revised.length > 1;
  const lists = {
    Revised: revised.filter((title) => !isExplained || title !== summaryTotals),
    Added: added,
    "Taken out": dropped,
  };
  return Object.entries(lists).flatMap(([label, titles]) => (titles.length > 0 ? [[label, titles.join("; ")]] : []));
}

/** Version 1.0.0 of the app kept no record of what it printed, so `before` may be missing. */
export function changesSince(before: Edition | undefined, now: Outline & Pick<Edition, "gaps">): VersionChange[] {
  if (!before) return [["Not known", "No record was kept of what that version held."]];
  const changes = [...figureChanges(before, now), ...partChanges(before, now)];
  if (before.gaps.join() !== now.gaps.join()) {
    changes.push(["Missing pictures", `${now.gaps.length}, was ${before.gaps.length}`]);
  }
  return changes.length > 0 ? changes : [["Nothing", "It holds the same records."]];
}
