// Random days of work against a model of them. SEEDS=20-60 plays other seeds, and REPORTS names a folder for the PDFs.
import { writeFile } from "node:fs/promises";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { readPdf } from "../support/pdf";
import { expectedReport } from "./model";
import { readReport } from "./readReport";
import { minute } from "./Technician";
import { beginJob, meet, workDay } from "./workdays";

const [first, last = first] = process.env.SEEDS?.split("-").map(Number) ?? [];
const seeds = first ? Array.from({ length: last - first + 1 }, (_, index) => first + index) : [1, 5, 12];
const sorted = (report) => Object.fromEntries(Object.entries(report).map(([part, lines]) => [part, lines.toSorted()]));

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function expectTrueReport({ site, time, jobId, story }, { device }, name) {
  const { reports, reportFiles } = device.workspace;
  const { bytes } = await reportFiles.open(await reports.current(jobId, {}));
  if (process.env.REPORTS) await writeFile(`${process.env.REPORTS}/${name}.pdf`, bytes);
  const pointNames = site.points.map(({ name }) => name);
  const found = readReport(await readPdf(bytes), pointNames);
  expect(sorted(found), story.join("\n")).toEqual(sorted(expectedReport(site, time.now())));
}

test.each(seeds)("seed %d: the PDF says what the technicians did", async (seed) => {
  const world = await beginJob(server, seed);
  const [owner, technician] = world.crew;
  onTestFinished(() => Promise.all(world.crew.map(({ device }) => device.close())));

  for (let days = 0; days < 4; days++) await workDay(world, { hasFarClocks: true });
  await world.time.advance(10 * minute);
  await meet(world);
  await owner.device.workspace.purchases.unlock(world.jobId, "free");
  await expectTrueReport(world, owner, `workdays-${seed}-1`);

  // Download itself must fetch what the colleague has sent.
  await workDay(world, { hasFarClocks: false });
  await world.time.advance(10 * minute);
  await owner.sync();
  await expectTrueReport(world, technician, `workdays-${seed}-2`);
  for (const { device } of world.crew) expect(device.errors).toEqual([]);
});
