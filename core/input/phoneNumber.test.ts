import { expect, test } from "vitest";
import { phoneNumberIn } from "./phoneNumber";

test.each([
  ["(555) 010-0177", "5550100177"],
  ["Pat, flat 4: 555.010.0177 ext 12", "5550100177"],
  ["+44 (0)20 7946 0000 / 555-0100", "+442079460000"],
  ["５５５－０１００", "5550100"],
  ["pat5550100177@example.com 555-0100", "5550100"],
  ["**21*5550100#;x=1", "5550100"],
  ["pat@example.com", undefined],
  ["*#06#", undefined],
])("%j dials %s", (text, number) => {
  expect(phoneNumberIn(text)).toBe(number);
});
