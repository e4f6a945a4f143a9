import { expect, test } from "vitest";
import { foldForSearch } from "./searchText";

test.each([
  ["muller", "Müller"],
  ["muller", "Mu\u0308ller"],
  ["obrien", "O’Brien"],
  ["o'brien", "O’Brien"],
  ["strasse", "Hauptstraße"],
  ["lodz", "Łódź"],
  ["οδος", "ΟΔΌΣ"],
  ["山田", "山田"],
])("%s finds %s", (typed, stored) => {
  expect(foldForSearch(stored)).toContain(foldForSearch(typed));
});
