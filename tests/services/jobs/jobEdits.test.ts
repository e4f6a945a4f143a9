import { expect, test } from "vitest";
import { changeJob, setJobStatus } from "@/services/jobs/jobEdits";
import { detailsOf, openLocalJobs } from "./testing/localJobs";

async function withJob(fields) {
  const phone = await openLocalJobs();
  const id = await phone.addJob(fields);
  const log = () => phone.logOf(id);
  return { ...phone, id, log, job: (await log()).job };
}

test("an edit leaves alone what a colleague changed after the form was drawn", async () => {
  const { records, save, job, log } = await withJob();
  const drawn = await log();
  await save(job.id, setJobStatus, "drying");
  await records.save(changeJob({ log: drawn }, detailsOf({ insurer: "Sample Mutual" }), ""));

  expect((await log()).job).toMatchObject({ status: "drying", insurer: "Sample Mutual" });
});

test("saving an untouched form saves nothing", async () => {
  const { log } = await withJob();

  expect(changeJob({ log: await log() }, detailsOf(), {})).toEqual([]);
});
