import { expect, test } from "vitest";
import { changeJob, deleteJob, setJobStatus } from "@/services/jobs/jobEdits";
import { countJobs, jobsPerPage, pageOfJobs } from "@/services/jobs/jobList";
import { detailsOf, openLocalJobs } from "./testing/localJobs";

const namesFound = async ({ database }, search, offset = 0) =>
  (await database.read((db) => pageOfJobs(db, "open", search, offset))).map((job) => job.clientName);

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

  expect(await database.read((db) => countJobs(db, ""))).toEqual({ open: 0, drying: 1, completed: 0, archived: 1 });
  expect(await database.read((db) => countJobs(db, "sample"))).toEqual({
    open: 0,
    drying: 0,
    completed: 0,
    archived: 1,
  });
});

test("pages run newest first, with no job missed or repeated", async () => {
  const phone = await openLocalJobs();
  const names = Array.from({ length: jobsPerPage + 5 }, (_, number) => `Client ${number}`);
  for (const clientName of names) await phone.addJob({ clientName });

  expect([...(await namesFound(phone, "")), ...(await namesFound(phone, "", jobsPerPage))]).toEqual(names.reverse());
});

test("counting and paging walk the list's index, and sort nothing", async () => {
  const { database, statements, file } = await openLocalJobs();
  statements.length = 0;
  await database.read((db) => Promise.all([countJobs(db, "sample"), pageOfJobs(db, "open", "sample", 0)]));

  const plans = statements.map(({ sql, params }) =>
    file.run(`explain query plan ${sql}`, params).map((step) => step[3]),
  );
  expect(plans).toEqual([
    [expect.stringContaining("COVERING INDEX jobs_list")],
    [expect.stringContaining("INDEX jobs_list")],
  ]);
});
