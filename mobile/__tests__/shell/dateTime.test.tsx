import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useForm, useWatch } from "react-hook-form";
import { Platform, Text } from "react-native";
import { DateField } from "@/components/shared/DateField";

function Sample({ mode, when }) {
  const { control } = useForm({ defaultValues: { when } });
  return (
    <>
      <DateField control={control} name="when" label="When" mode={mode} optional />
      <Text testID="held">{String(useWatch({ control, name: "when" }))}</Text>
    </>
  );
}

/** Answers the system's picker, and gives the modes that it was opened in. */
function pick(date) {
  if (Platform.OS === "ios") {
    const { onValueChange, mode } = screen.UNSAFE_getByType(DateTimePicker).props;
    act(() => void onValueChange({}, date));
    return [mode];
  }
  const modes = [];
  DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) => {
    modes.push(mode);
    onValueChange({}, date);
  });
  fireEvent.press(screen.getByRole("button", { name: /^When, / }));
  return modes;
}

test.each([0, 23])("a day picked at hour %i is held as that calendar day", (hour) => {
  render(<Sample mode="date" when="2026-03-01" />);
  expect(pick(new Date(2026, 2, 14, hour, 30))).toEqual(["date"]);
  expect(screen.getByTestId("held")).toHaveTextContent("2026-03-14");
});

test("a date and time is held as an instant, and Android asks for the two in turn", () => {
  render(<Sample mode="datetime" when="2026-03-01T08:00:00.000Z" />);
  expect(pick(new Date("2026-03-14T09:30Z"))).toEqual(Platform.OS === "ios" ? ["datetime"] : ["date", "time"]);
  expect(screen.getByTestId("held")).toHaveTextContent("2026-03-14T09:30:00.000Z");
});

test("an optional date can be cleared and set again", () => {
  render(<Sample mode="date" when="2026-03-01" />);
  fireEvent.press(screen.getByRole("button", { name: "Clear When" }));
  expect(screen.getByTestId("held")).toHaveTextContent("null");

  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "When, Not set" }));
  pick(new Date(2026, 2, 2));
  expect(screen.getByTestId("held")).toHaveTextContent("2026-03-02");
});
