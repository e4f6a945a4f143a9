import { expect, test } from "vitest";
import { keptFiles } from "@/services/uploads/uploadEntries";
import { openLocalJobs } from "../jobs/testing/localJobs";

test("the review of files after a start finds its records in an index, and reads no others", async () => {
  const { database, statements, file } = await openLocalJobs();
  await database.read(keptFiles);

  const { sql, params } = statements.at(-1);
  const plan = file.run(`explain query plan ${sql}`, params).map((step) => step[3]);
  expect(plan.filter((step) => step.startsWith("SCAN records"))).toEqual([
    "SCAN records USING COVERING INDEX records_by_job",
  ]);
});
