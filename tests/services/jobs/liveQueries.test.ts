import { randomUUID } from "node:crypto";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { expect, onTestFinished, test, vi } from "vitest";
import { deleteJob, setJobStatus } from "@/services/jobs/jobEdits";
import { addNote } from "@/services/jobs/noteEdits";
import { byStatus } from "@/services/jobs/jobList";
import { LiveQuery } from "@/services/live/LiveQuery";
import { companyQuery, jobListQuery, jobLogQuery, progressQuery } from "@/services/live/queries";
import { openLocalJobs } from "./testing/localJobs";

const liveJobLog = (records, jobId) => new LiveQuery({ records }, jobLogQuery(jobId));

async function watch(live) {
  const listener = vi.fn();
  const stop = live.subscribe(listener);
  onTestFinished(stop);
  const leave = live.keepFresh();
  await vi.waitUntil(() => listener.mock.calls.length > 0, { interval: 1, timeout: 30_000 });
  listener.mockClear();
  return { listener, stop, leave, view: () => live.getSnapshot().data.view };
}

const chamberOf = (jobId) => ({ entity: "chamber", id: randomUUID(), fields: { jobId, name: "Basement" } });

test("a save reaches the log with no second read, and lists that it did not touch stay the same objects", async () => {
  const { records, addJob } = await openLocalJobs();
  const jobId = await addJob();
  await records.save([chamberOf(jobId)]);
  const { view } = await watch(liveJobLog(records, jobId));
  const before = view();
  const read = vi.spyOn(records, "ofJob");

  await records.save(addNote({ log: before, now: Date.now(), newId: randomUUID }, "Sample note"));

  expect(read).not.toHaveBeenCalled();
  expect(view()).toEqual(assembleJobLog(await records.ofJob(jobId)));
  expect(view().activities).toHaveLength(2);
  expect(view().chambers).toBe(before.chambers);
  expect(view().job).toBe(before.job);
});

test("another job's saves wake nobody", async () => {
  const { records, save, addJob } = await openLocalJobs();
  const { listener } = await watch(liveJobLog(records, await addJob()));
  await save(await addJob(), addNote, "Sample note");

  expect(listener).not.toHaveBeenCalled();
});

test("a save that overtakes the first read is not undone by it", async () => {
  const { records, save, addJob } = await openLocalJobs();
  const jobId = await addJob();
  async function slowRead(id) {
    const stale = await records.ofJob(id);
    await save(id, setJobStatus, "drying");
    return stale;
  }
  const { view } = await watch(liveJobLog({ ...records, ofJob: slowRead }, jobId));

  expect(view().job.status).toBe("drying");
});

test("a deleted job is loaded, with no log", async () => {
  const { records, save, addJob } = await openLocalJobs();
  const jobId = await addJob();
  const live = liveJobLog(records, jobId);
  await watch(live);
  await save(jobId, deleteJob);

  expect(live.getSnapshot().data).toHaveProperty("view", undefined);
});

test("a failed read is handed on, and the next subscriber reads afresh", async () => {
  const { records, addJob } = await openLocalJobs();
  const live = liveJobLog(records, await addJob());
  const failure = new Error("Disk I/O error");
  vi.spyOn(records, "ofJob").mockRejectedValueOnce(failure);
  const first = await watch(live);
  expect(live.getSnapshot().failure).toBe(failure);

  await first.stop();
  expect((await watch(live)).view().job.clientName).toBe("Sample Client");
});

test("the company's units follow a change", async () => {
  const { records, company } = await openLocalJobs();
  const { view } = await watch(new LiveQuery({ records }, companyQuery));
  await records.save([{ entity: "company", id: company.id, fields: { tempUnit: "F" } }]);

  expect(view().company.tempUnit).toBe("F");
});

test("a row that is out of view reads nothing, and on return reads once, and only if its job changed", async () => {
  const phone = await openLocalJobs();
  const jobId = await phone.addJob();
  const query = progressQuery(await phone.records.find("job", jobId));
  const read = vi.spyOn(query, "read");
  const live = new LiveQuery(phone, query);
  (await watch(live)).leave();
  await phone.addJob();
  live.keepFresh()();
  await phone.records.save([chamberOf(jobId)]);
  await phone.records.save([chamberOf(jobId)]);
  expect(read).toHaveBeenCalledTimes(1);

  live.keepFresh();
  await vi.waitFor(() => expect(live.getSnapshot().data.chambers).toHaveLength(2));
  expect(read).toHaveBeenCalledTimes(2);
});

test("rows that come into view together share one statement, and each gets its own job's records", async () => {
  const phone = await openLocalJobs();
  const jobIds = [await phone.addJob(), await phone.addJob(), await phone.addJob()];
  await phone.records.save([chamberOf(jobIds[0]), chamberOf(jobIds[2]), chamberOf(jobIds[2])]);
  const jobs = await Promise.all(jobIds.map((id) => phone.records.find("job", id)));
  phone.statements.length = 0;

  const logs = await Promise.all(jobs.map((job) => progressQuery(job).read(phone)));

  expect(logs.map(({ chambers }) => chambers.length)).toEqual([1, 0, 2]);
  expect(phone.statements).toHaveLength(1);
});

test("jobs saved while the list is being read are all shown after one more read", async () => {
  const phone = await openLocalJobs();
  const query = jobListQuery(
    "",
    byStatus(() => 30),
  );
  const { read } = query;
  vi.spyOn(query, "read").mockImplementationOnce(async (sources) => {
    const stale = await read(sources);
    for (let added = 0; added < 3; added++) await phone.addJob();
    return stale;
  });
  const live = new LiveQuery(phone, query);
  await watch(live);

  await vi.waitFor(() => expect(live.getSnapshot().data.jobs.open).toHaveLength(3));
  expect(query.read).toHaveBeenCalledTimes(2);
});

test("a screen that replaces another takes over its answer", async () => {
  const { records, addJob } = await openLocalJobs();
  const live = liveJobLog(records, await addJob());
  const { stop, view } = await watch(live);
  const before = view();
  stop();
  onTestFinished(live.subscribe(vi.fn()));
  await addJob();

  expect(view()).toBe(before);
});
