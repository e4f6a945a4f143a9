// Times that the server could only guess are listed in an entry of their job, until a person confirms them.
import { groupBy } from "@restoration/core/drying/groupBy";
import { entryTopics, isAutomatic } from "@restoration/core/records/activity";
import type { Fields } from "@restoration/core/records/defineEntity";
import { jobIdOf } from "@restoration/core/records/entities";
import type { Judging } from "./judging";
import type { ReadChange } from "./readChanges";
import { entryId, serverEntry } from "./serverEntry";

/** Those of the change's guessed times that its record now holds. */
function standingGuesses({ unit }: Judging, { edit, guess }: ReadChange) {
  const record = guess && unit.find(edit.id);
  const jobId = record && !record.deletedAt && jobIdOf(record);
  if (!guess || !record || !jobId) return [];
  const [given, held]: Fields[] = [edit.fields, record];
  const isWork = !isAutomatic(record.entity, record);
  return guess.fields
    .filter((field) => held?.[field] === given?.[field])
    .map((field) => ({
      entry: entryId(jobId, guess.firstChangeId),
      jobId,
      isWork,
      time: { id: edit.id, field, at: String(held?.[field]) },
    }));
}

export async function markGuessedTimes(judging: Judging, changes: readonly ReadChange[]) {
  const { unit } = judging;
  const byEntry = groupBy(
    changes.flatMap((change) => standingGuesses(judging, change)),
    ({ entry }) => entry,
  );
  await unit.load(byEntry.keys());

  for (const [id, guesses] of byEntry) {
    const first = guesses.find(({ isWork }) => isWork);
    const earlier = unit.find(id);
    if (!first || earlier?.deletedAt) continue;
    const text = "The phone's clock was wrong, so the times of this work are estimated";
    const entry =
      earlier?.entity === "activity"
        ? earlier
        : serverEntry(judging, {
            id,
            jobId: first.jobId,
            kind: entryTopics.clock,
            topic: "clock",
            text,
            at: first.time.at,
          });
    const listed = new Set(entry.estimatedTimes.map((time) => time.id + time.field));
    const added = guesses.map(({ time }) => time).filter((time) => !listed.has(time.id + time.field));
    if (added.length > 0) unit.put({ ...entry, estimatedTimes: [...entry.estimatedTimes, ...added] });
  }
}
