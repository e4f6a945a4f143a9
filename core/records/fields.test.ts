import { expect, test } from "vitest";
import { entities } from "./entities";
import { emailAddress, instant, nameText, timeZoneName } from "./fields";

test("an address is the same however it is typed", () => {
  expect(emailAddress.parse(" Pat@Example.COM ")).toBe("pat@example.com");
});

test.each([
  "pat",
  "pat@example",
  "pat@example.",
  "a b@example.com",
  "a@example.com, b@example.com",
  "a@example.com,b.org",
])("%j is not an address", (typed) => {
  expect(emailAddress.safeParse(typed).success).toBe(false);
});

test("text loses only what PostgreSQL cannot store", () => {
  expect(nameText.parse("a\0b \ud83d <b>💧</b>\n'山'")).toBe("ab \uFFFD <b>💧</b>\n'山'");
});

test("a name of 200 characters passes, and the refusal of 201 names the limit", () => {
  expect(nameText.parse("a".repeat(200))).toHaveLength(200);
  expect(nameText.safeParse("a".repeat(201)).error.issues[0].message).toBe("Use at most 200 characters");
});

test("an instant is held in UTC, whatever offset it came with", () => {
  expect(instant.parse("2027-01-04T10:00:00-06:00")).toBe("2027-01-04T16:00:00.000Z");
  expect(instant.safeParse("yesterday").success).toBe(false);
});

test("a time zone must exist", () => {
  expect(timeZoneName.safeParse("America/Chicago").success).toBe(true);
  expect(timeZoneName.safeParse("Mars/Olympus").success).toBe(false);
});

test("an edit carries only what was edited, and nothing that the server owns", () => {
  expect(entities.job.edit.parse({ status: "drying", unlockType: "purchase", createdBy: "x" })).toEqual({
    status: "drying",
  });
});
