import { expect, test } from "vitest";
import { appLinkBase, formatMailedLink, parseMailedLink } from "./mailedLink";

const link = { reason: "invitation", email: "jo+a&b#c%@exämple.com", token: "aB3_-x" };

test.each([appLinkBase, "https://example.com/"])("a link to %s gives back what it was made from", (base) => {
  expect(parseMailedLink(formatMailedLink(base, link))).toEqual(link);
});

test("punctuation that a mail program takes into the link is ignored", () => {
  expect(parseMailedLink(`${formatMailedLink(appLinkBase, link)}>.`)).toEqual(link);
});

test.each([
  "https://example.com/",
  "https://example.com/#reason=signIn&email=pat%40example.com",
  "https://example.com/#reason=other&email=pat%40example.com&token=a",
  "https://example.com/#reason=signIn&email=pat%4&token=a",
])("%s is no link of ours", (address) => {
  expect(parseMailedLink(address)).toBeNull();
});
