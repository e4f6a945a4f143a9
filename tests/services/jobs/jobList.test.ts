import { expect, test } from "vitest";
import { changeJob, deleteJob, setJobStatus } from "@/services/jobs/jobEdits";
import { byStatus, listJobs } from "@/services/jobs/jobList";
import { upgradeJobList } from "@/services/jobs/upgradeJobList";
import { detailsOf, openLocalJobs } from "./testing/localJobs";

const namesFound = async ({ database }, search, limit = 30) =>
  (
    await database.read((db) =>
      listJobs(
        db,
        search,
        byStatus(() => limit),
      ),
    )
  ).jobs.open.map((job) => job.clientName);

test.each([
  ["muller", ["Müller"]],
  ["MÜLLER", ["Müller"]],
  ["hauptstrasse 5, muller", ["Müller"]],
  ["cl-2027/42", ["Müller"]],
  ["cl202742", ["Müller"]],
  ["obrien", ["O’Brien"]],
  ["o'brien", ["O’Brien"]],
  ["555-0100", ["O’Brien"]],
  ["ИВАН", ["Иванов 100%"]],
  ["%", ["Иванов 100%"]],
  ["_", []],
  ["muller obrien", []],
  ["  ", ["Иванов 100%", "O’Brien", "Müller"]],
])("searching for %j finds %j", async (search, names) => {
  const phone = await openLocalJobs();
  await phone.addJob({ clientName: "Müller", address: "Hauptstraße 5", claimNumber: "CL-2027/42" });
  await phone.addJob({ clientName: "O’Brien", clientContact: "555-0100" });
  await phone.addJob({ clientName: "Иванов 100%" });

  expect(await namesFound(phone, search)).toEqual(names);
});

test("the counts follow a change of status, a new name and a deletion", async () => {
  const { database, save, addJob } = await openLocalJobs();
  const [archived, renamed, deleted] = [await addJob(), await addJob(), await addJob()];
  await save(archived, setJobStatus, "archived");
  await save(renamed, changeJob, detailsOf({ clientName: "Renamed", status: "drying" }), "");
  await save(deleted, deleteJob);

  const limits = byStatus(() => 30);
  const countsFor = async (search) => (await database.read((db) => listJobs(db, search, limits))).counts;
  expect(await countsFor("")).toEqual({
    open: 0,
    drying: 1,
    completed: 0,
    archived: 1,
  });
  expect(await countsFor("sample")).toEqual({
    open: 0,
    drying: 0,
    completed: 0,
    archived: 1,
  });
});

const numbered = {
  clientName: "Numbered",
  claimNumber: "AB778899",
  jobNumber: "J-2041",
  clientContact: "(415) 555-0134",
  insurer: "Example Mutual",
};
const waysToFindIt = [
  "AB-778899",
  "#AB778899",
  "# ab – 778899",
  "4155550134",
  "415.555.0134",
  "+14155550134",
  "mutual",
  "j2041",
];

test.each(waysToFindIt)("%j finds the job, however its numbers were punctuated", async (search) => {
  const phone = await openLocalJobs();
  await phone.addJob(numbered);
  await phone.addJob({
    ...numbered,
    clientName: "Reversed",
    claimNumber: "#AB-778 899",
    clientContact: "+14155550134",
  });
  await phone.addJob({ claimNumber: "AB778890", clientContact: "(415) 555-0135" });

  expect(await namesFound(phone, search)).toEqual(["Reversed", "Numbered"]);
});

test("jobs that an earlier release stored are found in the same ways, and their rows are untouched", async () => {
  const phone = await openLocalJobs();
  await phone.addJob(numbered);
  phone.file.run("update records set list_text = 'numbered' where entity = 'job'", []);
  const rows = () => phone.file.run("select data, server_copy from records", []);
  const before = rows();
  await upgradeJobList(phone.database);

  for (const search of waysToFindIt) expect(await namesFound(phone, search)).toEqual(["Numbered"]);
  expect(rows()).toEqual(before);
  phone.statements.length = 0;
  await upgradeJobList(phone.database);
  expect(phone.statements).toHaveLength(1);
});

test("the newest jobs come first, up to the limit", async () => {
  const phone = await openLocalJobs();
  for (const clientName of ["First", "Second", "Third"]) await phone.addJob({ clientName });

  expect(await namesFound(phone, "", 2)).toEqual(["Third", "Second"]);
});

test("each status has its own jobs, and its own limit", async () => {
  const { database, addJob } = await openLocalJobs();
  for (const clientName of ["First", "Second", "Third"]) {
    for (const status of ["open", "archived"]) await addJob({ clientName, status });
  }
  const { jobs } = await database.read((db) => listJobs(db, "", { ...byStatus(() => 1), archived: 2 }));

  expect(byStatus((status) => jobs[status].map((job) => job.clientName))).toEqual({
    open: ["Third"],
    drying: [],
    completed: [],
    archived: ["Third", "Second"],
  });
});

test("counting and paging walk the list's index, and sort nothing", async () => {
  const { database, statements, file } = await openLocalJobs();
  statements.length = 0;
  await database.read((db) =>
    listJobs(
      db,
      "sample",
      byStatus(() => 30),
    ),
  );

  const plans = statements.map(({ sql, params }) =>
    file.run(`explain query plan ${sql}`, params).map((step) => step[3]),
  );
  expect(plans.flat().join()).not.toMatch(/SCAN (records|placed|job)|TEMP B-TREE/);
  expect(plans.at(-2).filter((step) => step.includes("INDEX jobs_list"))).toHaveLength(4);
  expect(plans.at(-1)).toEqual([expect.stringContaining("COVERING INDEX jobs_list")]);
});
