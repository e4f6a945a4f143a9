import { assembleJobLog } from "@restoration/core/records/jobLog";
import { expect, test, vi } from "vitest";
import { detailsOf, openLocalJobs } from "./testing/localJobs";

async function withJob(fields) {
  const phone = await openLocalJobs();
  const id = await phone.addJob(fields);
  const log = async () => assembleJobLog(await phone.records.ofJob(id));
  return { ...phone, id, log, job: (await log()).job };
}

test("an edit leaves alone what a colleague changed after the form was drawn", async () => {
  const { edits, job, log } = await withJob();
  await edits.setStatus(job.id, "drying");
  await edits.update(job, detailsOf({ insurer: "Sample Mutual" }), "");

  expect((await log()).job).toMatchObject({ status: "drying", insurer: "Sample Mutual" });
});

test("saving an untouched form saves nothing", async () => {
  const { edits, records, job } = await withJob();
  const save = vi.spyOn(records, "save");
  await edits.update(job, detailsOf(), "");

  expect(save).not.toHaveBeenCalled();
});

test.each([
  ["arrived while the user typed are kept in Activity", "Earlier notes", ["Job created", "Their notes"]],
  ["the user saw and rewrote are not", "Their notes", ["Job created"]],
])("notes that %s", async (_name, notesSeen, entries) => {
  const { edits, job, log } = await withJob({ notes: "Their notes" });
  await edits.update(job, detailsOf({ notes: "My notes" }), notesSeen);

  const { job: saved, activities } = await log();
  expect(saved.notes).toBe("My notes");
  expect(activities.map(({ text }) => text).sort()).toEqual(entries);
});
