import { backUpDatabase } from "@restoration/server/testing/backup";
import { expect, test } from "vitest";
import { readReportable } from "@/services/reports/readReportable";
import { isJobWhole } from "@/services/sync/syncState";
import { edited, site, withCrews } from "./crew";

const newCrew = withCrews();

/** Four finished jobs, then an active one, and a new phone that takes five rows at a time. */
async function withHistory() {
  const crew = await newCrew();
  const { office, owner, phoneOf } = crew;
  const [finished, active] = [Array.from({ length: 4 }, () => site()), site()];
  for (const { all, point } of [...finished, active]) {
    await office.save(...all, ...Array.from({ length: 9 }, () => office.reading(point)));
  }
  await office.save(...finished.map(({ job }) => edited(job, { status: "completed" })));
  await office.sync();

  const fresh = await phoneOf(owner);
  const pages = { received: [], before: async () => {} };
  fresh.intercept = async (request, pass) => {
    await pages.before(pages.received.length);
    const response = await pass({ ...request, body: JSON.stringify({ ...JSON.parse(request.body), pageSize: 5 }) });
    pages.received.push((await response.clone().json()).rows);
    return response;
  };
  const rowsOf = (rows, { job }) => Object.values(rows).filter(({ id, jobId }) => [id, jobId].includes(job.id));
  const stopAt = (page) =>
    (pages.before = async (count) => count >= page && Promise.reject(new TypeError("No signal")));
  return { ...crew, finished, active, fresh, pages, rowsOf, stopAt };
}

test("active jobs come whole before any history, can be reported, and do not come twice", async () => {
  const { fresh, finished, active, pages, rowsOf, stopAt, onServer, settle } = await withHistory();
  stopAt(4);
  await expect(fresh.sync()).rejects.toMatchObject({ code: "offline" });
  const workspace = await fresh.device.restart();
  await workspace.sync.betweenRuns(async () => {});

  expect(rowsOf(fresh.rows(), active)).toEqual(expect.arrayContaining(rowsOf(await onServer(), active)));
  expect(finished.flatMap((each) => rowsOf(fresh.rows(), each))).toEqual([]);
  expect((await readReportable(workspace, active.job.id)).obstacle?.code).toBe("unlock_required");
  const own = site();
  await fresh.save(...own.all);
  await expect.poll(() => isJobWhole(fresh.state(), own.job.id)).toBe(true);

  stopAt(Infinity);
  await settle(fresh);
  const readingIds = pages.received.flat().flatMap(({ entity, id }) => (entity === "reading" ? id : []));
  expect(readingIds).toHaveLength(45);
});

test("a job that is asked for comes next, and can be unlocked and reported without waiting for the rest", async () => {
  const { fresh, finished, pages, rowsOf } = await withHistory();
  const { sync, purchases } = fresh.device.workspace;
  const wanted = finished.at(-1);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  // Long before the end, no more pages come.
  pages.before = async (count) => count > 12 && held;

  await sync.catchUp(wanted.job.id);
  expect(rowsOf(pages.received.slice(0, 3).flat(), wanted)).toHaveLength(12);
  pages.before = async () => rowsOf(pages.received.flat(), finished[2]).length > 0 && held;
  await purchases.unlock(wanted.job.id, "free");
  expect((await readReportable(fresh.device.workspace, wanted.job.id)).obstacle).toBeNull();
  expect(fresh.state().pullComplete).toBe(false);
  release();
});

test.each([1, 2, 5, 8])("work done before page %d: a job that is called whole is, at every page", async (page) => {
  for (const extra of [1, 7]) {
    const { office, fresh, finished, active, pages, rowsOf, onServer, settle } = await withHistory();
    const [before, { sync }] = [await onServer(), fresh.device.workspace];
    const readings = rowsOf(before, active).filter(({ entity }) => entity === "reading");
    pages.before = async (count) => {
      if (count !== page) return;
      await office.save(
        ...readings.slice(-extra).map((reading) => edited(reading, { value: 11 })),
        office.deletion(finished[0].chamber),
        edited(finished[1].job, { status: "drying" }),
      );
      await office.sync();
    };
    const calledWhole = [];
    sync.state.subscribe((state) => {
      for (const each of [active, finished[1]].filter(({ job }) => isJobWhole(state, job.id))) {
        calledWhole.push(rowsOf(fresh.rows(), each).length);
      }
    });
    await settle(fresh);
    expect(new Set(calledWhole)).toEqual(new Set([12]));
  }
});

test("jobs that came early are handed back after a restore", async () => {
  const { server, office, fresh, active, stopAt, settle } = await withHistory();
  const restore = await backUpDatabase(server);
  const lost = office.reading(active.point);
  await office.save(lost);
  await office.sync();
  stopAt(4);
  await expect(fresh.sync()).rejects.toMatchObject({ code: "offline" });

  await restore();
  stopAt(Infinity);
  expect(await settle(fresh)).toHaveProperty(lost.id);
});
