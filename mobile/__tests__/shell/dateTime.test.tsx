// The date field against the real picker library, down to its native modules.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useForm, useWatch } from "react-hook-form";
import { Platform, Text } from "react-native";
import { DateField } from "@/components/shared/DateField";

jest.unmock("@react-native-community/datetimepicker");
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({ open: jest.fn() }));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({ open: jest.fn() }));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));
const dayDialog = jest.requireMock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker").open;
const timeDialog = jest.requireMock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker").open;

function Sample({ mode, when }) {
  const { control } = useForm({ defaultValues: { when } });
  return (
    <>
      <DateField control={control} name="when" label="When" mode={mode} optional />
      <Text testID="held">{String(useWatch({ control, name: "when" }))}</Text>
    </>
  );
}

/** Each of Android's dialogs sets its own half of the value that it was opened with, and drops the seconds. */
function answerDialogs(picked) {
  dayDialog.mockReset().mockImplementation(async ({ value }) => {
    const date = new Date(value);
    date.setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate());
    return { action: "dateSetAction", timestamp: date.setSeconds(0, 0) };
  });
  timeDialog.mockReset().mockImplementation(async ({ value }) => ({
    action: "timeSetAction",
    timestamp: new Date(value).setHours(picked.getHours(), picked.getMinutes(), 0, 0),
  }));
}

const tapField = () => act(async () => fireEvent.press(screen.getByRole("button", { name: /^When, / })));

async function pick(picked) {
  if (Platform.OS === "ios") {
    return fireEvent(screen.getByLabelText("When"), "change", { nativeEvent: { timestamp: picked.getTime() } });
  }
  answerDialogs(picked);
  await tapField();
}

beforeEach(() => timeDialog.mockReset());

const held = () => screen.getByTestId("held");
const morning = new Date(2026, 2, 1, 8, 0).toISOString();

test.each([0, 23])("a day picked at hour %i is held as that calendar day", async (hour) => {
  render(<Sample mode="date" when="2026-03-01" />);
  await pick(new Date(2026, 2, 14, hour, 30));
  expect(held()).toHaveTextContent("2026-03-14");
  expect(timeDialog).not.toHaveBeenCalled();
});

test.each([new Date(2026, 2, 14, 23, 59), new Date(2025, 11, 31, 0, 0)])(
  "%p is held as that instant",
  async (picked) => {
    render(<Sample mode="datetime" when={morning} />);
    await pick(picked);
    expect(held()).toHaveTextContent(picked.toISOString());
  },
);

test("an optional date can be cleared and set again", async () => {
  render(<Sample mode="date" when="2026-03-01" />);
  fireEvent.press(screen.getByRole("button", { name: "Clear When" }));
  expect(held()).toHaveTextContent("null");

  if (Platform.OS === "ios") await tapField();
  await pick(new Date(2026, 2, 2));
  expect(held()).toHaveTextContent("2026-03-02");
});

if (Platform.OS === "android") {
  test.each([
    ["day", dayDialog],
    ["time", timeDialog],
  ])("closing the %s dialog changes nothing", async (_, dialog) => {
    render(<Sample mode="datetime" when={morning} />);
    answerDialogs(new Date(2026, 2, 14, 9, 30));
    dialog.mockResolvedValue({ action: "dismissedAction" });
    await tapField();
    expect(dialog).toHaveBeenCalledTimes(1);
    expect(held()).toHaveTextContent(morning);
  });
}
