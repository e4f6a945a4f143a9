// Whether two people have typed the same site or claim.
import type { Job } from "../records/job";
import { foldForSearch, withoutPunctuation } from "./searchText";

const shortForms = new Map(
  Object.entries({
    street: "st",
    saint: "st",
    road: "rd",
    avenue: "ave",
    av: "ave",
    drive: "dr",
    lane: "ln",
    court: "ct",
    place: "pl",
    circle: "cir",
    terrace: "ter",
    boulevard: "blvd",
    parkway: "pkwy",
    highway: "hwy",
    north: "n",
    south: "s",
    east: "e",
    west: "w",
  }),
);
const unitWords = ["apartment", "apt", "flat", "unit", "suite", "ste"];

const addressWords = (address: string) =>
  (foldForSearch(address).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [])
    .filter((word) => !unitWords.includes(word))
    .map((word) => shortForms.get(word) ?? word);

/** One may go on to the town where the other stops at the street. */
function isSameAddress(left: string[], right: string[]) {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  const isEnough = shorter.length >= 2 || (shorter.length === 1 && longer.length === 1);
  return isEnough && shorter.every((word, index) => word === longer[index]);
}

const bareClaim = (claimNumber: string) => withoutPunctuation(foldForSearch(claimNumber));

type Facts = Pick<Job, "address" | "claimNumber">;

/** The first of the jobs with this claim number, or else with this address. */
export function findSameJob<Known extends Facts>(jobs: readonly Known[], { address, claimNumber }: Facts) {
  const [claim, words] = [bareClaim(claimNumber), addressWords(address)];
  const byClaim = claim && jobs.find((job) => bareClaim(job.claimNumber) === claim);
  if (byClaim) return { job: byClaim, same: "claim number" };
  const byAddress = jobs.find((job) => isSameAddress(addressWords(job.address), words));
  return byAddress && { job: byAddress, same: "address" };
}
