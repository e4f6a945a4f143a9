import { expect, test } from "vitest";
import { findSameJob } from "./sameJob";

const jobs = [
  { address: "12 North Müller Street, Apt 4, Sampletown", claimNumber: "CL-2027/42" },
  { address: "見本町1-2", claimNumber: "" },
];

test.each([
  [" 12 n. muller st ", "", "address"],
  ["12 North Müller Street #4", "", "address"],
  ["見本町１－２", "", "address"],
  ["9 Other Road", "cl 2027 42", "claim number"],
  ["12 North Müller Street, Apt 5", "", undefined],
  ["120 North Müller Street", "CL-2027/43", undefined],
  ["12", "", undefined],
  ["?", "-", undefined],
])("%j with claim %j repeats: %s", (address, claimNumber, same) => {
  expect(findSameJob(jobs, { address, claimNumber })?.same).toBe(same);
});
