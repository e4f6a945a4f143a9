// Whole reports, made by the app's services and read back as PDFs. REPORTS names a folder to keep them in.
import { mkdir, writeFile } from "node:fs/promises";
import { dayOf, formatMonthDay, formatTime } from "@restoration/core/drying/calendar";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { pageMargins } from "@restoration/core/report/paper";
import { sampleRecord } from "@restoration/core/testing/sampleRecords";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { startTestServer } from "@restoration/server/testing/testServer";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { sendJob, startJob } from "../../../scripts/sample/jobBuilder";
import { addSampleCompany } from "../../../scripts/sample/sampleCompany";
import { openDevice } from "../../support/device";
import { longJob } from "../../support/longJob";
import { mappedJob } from "../../support/mappedJob";
import { photosIn, readPdf } from "../../support/pdf";
import { sampleJpeg, seedJob } from "../../support/sampleJob";
import { callOrThrow, changeOf, seedChanges } from "../../support/seedRecords";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** `change` is made after a first version, so that the summary also says what has changed. */
async function reportOf(name, owner, jobId, change) {
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: owner, body: { source: "free" } });
  const device = await openDevice(server, owner, { idle: true });
  onTestFinished(() => device.close());
  const { reports, reportFiles, records } = device.workspace;
  if (change) await reports.generate(jobId, async () => false).then(change);
  const print = vi.spyOn(device.workspace.printing.printer, "print");
  const { bytes } = await reportFiles.open(await reports.generate(jobId, async () => false));
  if (process.env.REPORTS) {
    await mkdir(process.env.REPORTS, { recursive: true });
    await writeFile(`${process.env.REPORTS}/${name}.pdf`, bytes);
  }
  const partBytes = print.mock.calls.map(([{ html }]) => Buffer.byteLength(html));
  return { bytes, partBytes, log: assembleJobLog(await records.ofJob(jobId)), ...(await readPdf(bytes)) };
}

function expectWholePages({ pages }, footer) {
  for (const [index, { text, runs, width }] of pages.entries()) {
    expect(text).toMatch(footer);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(
      runs.filter(({ left, right }) => left < pageMargins.left - 2 || right > width - pageMargins.right + 2),
    ).toEqual([]);
  }
}

/** Each grid cell as a reader finds it: the name that starts its row, the day over its column, its value and time. */
function gridCells({ pages }, pointNames) {
  const middle = ({ left, right }) => (left + right) / 2;
  return pages.flatMap(({ runs }) =>
    runs.flatMap((time, index) => {
      const value = runs[index - 1];
      if (!/^\d+:\d\d [AP]M$/.test(time.text) || !value || Math.abs(middle(value) - middle(time)) > 1) return [];
      if (!/^[\d.]+$/.test(value.text)) return [];
      const before = runs.slice(0, index);
      const day = before.findLast(
        (run) => /^\w{3} \d+(,|, \d{4})?$/.test(run.text) && Math.abs(middle(run) - middle(time)) < 1,
      );
      const row = before.findLast(({ text }) => pointNames.includes(text.slice(0, 10).trim()));
      return day && row ? [[row.text.slice(0, 10).trim(), day.text.split(",")[0], time.text, value.text].join()] : [];
    }),
  );
}

function expectEveryReading(report) {
  const { job, points, readings } = report.log;
  const names = new Map(points.map(({ id, name }) => [id, name.slice(0, 10).trim()]));
  const expected = readings.map(({ pointId, takenAt, value }) =>
    [names.get(pointId), formatMonthDay(dayOf(takenAt, job.timeZone)), formatTime(takenAt, job.timeZone), value].join(),
  );
  expect(gridCells(report, [...names.values()]).sort()).toEqual(expected.sort());
}

test("a job with one photo is one page", async () => {
  const owner = await signUpOwner(server);
  const { jobId } = await seedJob(server, owner, { chambers: 0, photos: 1 });
  const report = await reportOf("one-photo", owner, jobId);

  expect(report.pages).toHaveLength(1);
  expectWholePages(report, /Sample Client · 1 Example Street/);
  expect(report.text).toContain("not a substitute for professional training");
  expect(report.info.Title).toBe("Water damage drying report: Sample Client");
  expect(await photosIn(report.bytes)).toMatchObject([{ width: 800, height: 600 }]);
});

test("the sample job's report has its figures, on Letter paper", async () => {
  const { owner, jobId } = await addSampleCompany(server, { email: "sample@example.com", password: "sample password" });
  const report = await reportOf("four-days", owner, jobId, () =>
    seedChanges(server, owner, [
      changeOf("job", { adjuster: "Alex Other", lat: 41.9, lng: -87.6 }, jobId),
      changeOf("chamber", { jobId, name: "Attic" }),
    ]),
  );

  expect(report.pages[0]).toMatchObject({ width: 612, height: 792 });
  expectWholePages(report, /Claim SAMPLE-20417 Sample Restoration Co\. · Generated/);
  expectEveryReading(report);
  expect(report.log.readings).toHaveLength(22);
  expect(report.pages.at(-2).text).toContain("Work authorization");
  expect(report.pages.at(-1).text).toMatch(/Certificate of completion.*dried to goal.*Sam Sample, technician/s);
  expect(report.text).not.toContain("The log has changed");
  expect(report.pages[0].text).toMatch(
    /5 of 6 points dried to goal; 1 was removed.* 69 pints 1 3 .* 109 pints 1 3 Air mover 7 21 Air scrubber 1 1/,
  );
  expect(report.pages[0].text).toMatch(/Changed since Version 1 .* Work Extract water 270.ft².* 2\.25.h/);
  expect(report.text).toMatch(
    /Moisture map.* Air log .* Work performed .* Quantities .* Photos 6 .* Job notes .* Work authorization .* Certificate of/,
  );
  expect(report.text).toMatch(/Chamber 1 air .* 3:10 PM 71.0 74.0 84.0 62.3/);
  expect(report.text).toContain("Dehumidifier outlet DH-04 · Kitchen 88.0 27.0 53.1 49.8 30.9");
  expect(report.text).toContain("Correction Sam Sample Sill plate: reading changed from 61 to 16");
  expect(report.text).toMatch(/Moisture map: Kitchen .* First visit.* Last visit.* A Dehumidifier DH-04/);
  expect((await photosIn(report.bytes)).map(({ width }) => width)).toEqual(Array(7).fill(1600));
});

test("twelve rooms print their maps twice, and 60 points their numbers", async () => {
  const owner = await signUpOwner(server, { lengthUnit: "m" });
  const { text, pages } = await reportOf("twelve-rooms", owner, await sendJob(server, owner, await mappedJob()));

  expect(text).toContain("Room 1 4 m × 3.5 m, 2.4 m high, 14 m² floor 2 m², walls to 0.3 m 1–8");
  for (const words of [/Moisture map: Room/g, /First visit,/g, /Last visit,/g])
    expect(text.match(words)).toHaveLength(12);
  for (let number = 1; number <= 60; number++) expect(text).toContain(`#${number} Drywall Meter: Sample Pin 1`);
  expectWholePages({ pages }, /Sample Client/);
});

test("30 days, 60 points and 200 photos are all there, within 10 MB", { timeout: 300_000 }, async () => {
  const owner = await signUpOwner(server, { tempUnit: "C", lengthUnit: "m" });
  const report = await reportOf("thirty-days", owner, await sendJob(server, owner, await longJob({ longSide: 800 })));
  const { bytes, text, pages, log } = report;

  expect(bytes.length).toBeLessThanOrEqual(10_000_000);
  expect(report.partBytes.length).toBeGreaterThan(1);
  expect(Math.max(...report.partBytes)).toBeLessThanOrEqual(8_000_000);
  expect(text.match(/(?<=Photo )\d+/g).map(Number)).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
  expectWholePages(report, /Sample Müller-李 «Иванова»/);
  expectEveryReading(report);
  expect(log.readings).toHaveLength(1_830);
  for (const { tempC, rhPct, gpp } of [...log.airReadings, ...log.readings.filter(({ gpp }) => gpp !== null)]) {
    expect(text).toContain([tempC, rhPct, gpp].map((figure) => figure.toFixed(1)).join(" "));
  }
  expect(log.job.notes).toHaveLength(20_000);
  for (const words of ["End of notes", "Küche & <b>Flur</b>", "地下室", "Подвал", "Σοβάς", "Photo 200"]) {
    expect(text).toContain(words);
  }
  const longSides = (await photosIn(bytes)).map(({ width, height }) => Math.max(width, height));
  expect(longSides.filter((side) => side >= 600)).toHaveLength(200);
  const airPages = pages.filter((page) => page.text.includes("Dehumidifier outlet"));
  expect(airPages.length).toBeGreaterThan(1);
  for (const page of airPages) expect(page.text).toContain("Time Place");
});

test("a paper form fills a page, and is not repeated among the photos", async () => {
  const owner = await signUpOwner(server);
  const job = startJob({ clientName: "Sample Client", address: "1 Example Street" }, { days: 1 });
  const size = { width: 1200, height: 1600 };
  job.addPhoto(await sampleJpeg(1, size), { takenAt: job.at(0, 9), ...size });
  const { type, content, customerName, customerStrokes } = sampleRecord("signedForm");
  const form = { jobId: job.jobId, type, content, customerName, signedAt: job.at(0, 9) };
  job.add("signedForm", { ...form, customerStrokes, voidedAt: job.at(0, 10), voidReason: "The tenant signed" });
  job.add("signedForm", { ...form, photoIds: [...job.files.keys()] });

  const { bytes, pages } = await reportOf("paper-form", owner, await sendJob(server, owner, job));
  expect(await photosIn(bytes)).toHaveLength(1);
  expect(pages).toHaveLength(2);
  expect(pages[1].text).toMatch(/Work authorization.*Signed on paper.*The tenant signed/s);
});
