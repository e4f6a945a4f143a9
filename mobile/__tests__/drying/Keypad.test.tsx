import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keypad } from "@/components/visit/Keypad";

jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useIsFocused: () => true,
}));

function pressKeys(names, props) {
  const calls = [];
  const visit = { type: (key) => calls.push(key), next: () => calls.push("next"), skip: () => calls.push("skip") };
  render(<Keypad visit={visit} signed={false} canSkip disabled={false} {...props} />);
  for (const name of names) fireEvent.press(screen.getByRole("button", { name }));
  return calls;
}

test("each key does what it says", () => {
  expect(pressKeys(["Minus", "1", "Decimal point", "0", "Erase", "Next", "Skip"], { signed: true })).toEqual([
    "-",
    "1",
    ".",
    "0",
    "erase",
    "next",
    "skip",
  ]);
});

test("moisture takes no minus sign", () => {
  expect(pressKeys(["Minus", "7"])).toEqual(["7"]);
});

test("a disabled keypad does nothing", () => {
  expect(pressKeys(["7", "Next", "Skip"], { disabled: true })).toEqual([]);
});
