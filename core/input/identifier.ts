// A unit's identifier as people type it.
import { foldForSearch, withoutPunctuation } from "./searchText";

/** "dh-01", "DH 1" and " DH1 " are one. "1-11" and "11-1" are two. */
export const foldIdentifier = (label: string) =>
  withoutPunctuation(foldForSearch(label).replace(/(\d)[^\p{L}\d]+(?=\d)/gu, "$1|")).replace(/(^|\D)0+(?=\d)/g, "$1");

/** What tells a unit from the company's others. Each type may be numbered from 1. Null with no identifier. */
export function unitKeyOf({ type, label }: { type: string; label: string }) {
  const folded = foldIdentifier(label);
  return folded ? `${folded} ${type}` : null;
}

const padNumbers = (label: string) => foldIdentifier(label).replace(/\d+/g, (digits) => digits.padStart(12, "0"));

/** "AM-2" comes before "AM-10". */
export function byIdentifier(left: { label: string }, right: { label: string }) {
  const [first, second] = [padNumbers(left.label), padNumbers(right.label)];
  return first < second ? -1 : Number(first > second);
}
