import { standingOf } from "@restoration/core/drying/need";
import { expect, onTestFinished, test, vi } from "vitest";
import { setJobStatus } from "@/services/jobs/jobEdits";
import { todayQuery } from "@/services/jobs/today";
import { LiveQuery } from "@/services/live/LiveQuery";
import { systemClock } from "@/services/systemClock";
import { changeOf } from "../../support/seedRecords";
import { sampleJobChanges } from "../../support/sampleJob";
import { openLocalJobs } from "./testing/localJobs";

const asEdit = ({ entity, id, fields }) => ({ entity, id, fields });

async function openToday(...jobs) {
  const local = await openLocalJobs();
  const made = jobs.map(sampleJobChanges);
  await local.records.save(made.flatMap(({ changes }) => changes.map(asEdit)));
  const live = new LiveQuery({ ...local, clock: systemClock }, todayQuery());
  onTestFinished(live.subscribe(() => undefined));
  live.keepFresh();
  const shown = () => live.getSnapshot().data;
  await vi.waitUntil(shown, { timeout: 30_000 });
  return { ...local, made, shown };
}

test("the last few readings tell what the whole log would, as it changes", async () => {
  const { made, shown, records, logOf } = await openToday({ chambers: 2, points: 6, days: 9 });
  const [{ jobId, pointIds }] = made;
  expect(shown()).toEqual([standingOf(await logOf(jobId))]);

  const again = [3, 2, 1].map((ago) => {
    const takenAt = new Date(Date.now() - ago).toISOString();
    return asEdit(changeOf("reading", { pointId: pointIds[0], value: 50, takenAt }));
  });
  await records.save(again);
  const expected = standingOf(await logOf(jobId));
  expect(expected.stalled).toEqual(["#1 North wall"]);
  await expect.poll(shown).toEqual([expected]);
});

test("finished jobs are not read, and a change reads its own job alone, from an index", async () => {
  const { made, shown, save, statements, file } = await openToday({}, { status: "drying" }, { status: "completed" });
  const [first, second, finished] = made.map(({ jobId }) => jobId);
  const reads = () => statements.filter(({ sql }) => sql.includes("dense_rank"));
  const jobsRead = () => reads().map(({ params }) => JSON.parse(params[0]).sort());
  expect(jobsRead()).toEqual([[first, second].sort()]);

  await save(first, setJobStatus, "archived");
  await save(finished, setJobStatus, "drying");
  await expect.poll(() => shown().map(({ job }) => job.id)).toEqual(expect.not.arrayContaining([first]));
  await expect.poll(shown).toHaveLength(2);
  expect(jobsRead().slice(1)).toEqual([[finished]]);

  const active = statements.findLast(({ sql }) => /list_status" in/.test(sql));
  for (const { sql, params } of [active, reads()[0]]) {
    const plan = JSON.stringify(await file.open().query(`explain query plan ${sql}`, params));
    expect(plan).toContain("USING INDEX");
    expect(plan).not.toContain("SCAN records");
  }
});
