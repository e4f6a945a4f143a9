import { zodResolver } from "@hookform/resolvers/zod";
import { humidityQuantity, temperatureQuantity } from "@restoration/core/input/typedNumber";
import { AppError } from "@restoration/core/protocol/errors";
import { captureException } from "@sentry/react-native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from "react-native";
import { z } from "zod";
import { ConfirmProvider } from "@/components/shared/ConfirmDialog";
import { ErrorBoundary } from "@/components/shared/ErrorBoundary";
import { FormSheet } from "@/components/shared/FormSheet";
import { NumberField } from "@/components/shared/NumberField";
import { TextField } from "@/components/shared/TextField";

const schema = z.object({ name: z.string().trim().min(1, "Enter a name"), temp: z.string(), rh: z.string() });

function SampleSheet(props) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: "", temp: "", rh: "" } });
  return (
    <FormSheet title="Sample" form={form} {...props}>
      <TextField control={form.control} name="name" label="Name" />
      <NumberField control={form.control} name="temp" label="Temperature" quantity={temperatureQuantity("C")} />
      <NumberField control={form.control} name="rh" label="Humidity" quantity={humidityQuantity} />
    </FormSheet>
  );
}

function openSheet(overrides) {
  const props = { onSubmit: jest.fn(async () => undefined), onClose: jest.fn(), ...overrides };
  render(<SampleSheet {...props} />, { wrapper: ConfirmProvider });
  return props;
}

const type = (text) => act(async () => fireEvent.changeText(screen.getByLabelText("Name"), text));
const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

beforeEach(() => jest.clearAllMocks());

test("an invalid form says why beside the field and saves nothing", async () => {
  const { onSubmit, onClose } = openSheet();
  await press("Save");
  expect(await screen.findByText("Enter a name")).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test("a double tap saves once", async () => {
  const { onSubmit, onClose } = openSheet();
  await type(" Kitchen ");
  await act(async () => {
    const save = screen.getByRole("button", { name: "Save" });
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(onSubmit.mock.calls).toEqual([[{ name: "Kitchen", temp: "", rh: "" }]]);
});

test.each([
  ["an expected failure in its own words", new AppError("job_locked"), /This job is locked/, 0],
  ["any other failure in general words, and reports it", new Error("Failed query: Kitchen"), /That did not work/, 1],
])("shows %s, keeping what was typed", async (_name, failure, message, reports) => {
  const { onClose } = openSheet({ onSubmit: () => Promise.reject(failure) });
  await type("Kitchen");
  await press("Save");

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kitchen");
  expect(captureException).toHaveBeenCalledTimes(reports);
  expect(onClose).not.toHaveBeenCalled();
});

test("a blocked form says why", () => {
  openSheet({ blockedReason: "Add a chamber first" });
  expect(screen.getByText("Add a chamber first")).toBeVisible();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("closing asks only when something was typed", async () => {
  const { onClose } = openSheet();
  await press("Close");
  expect(onClose).toHaveBeenCalledTimes(1);

  await type("Kitchen");
  await press("Close");
  await press("Keep editing");
  expect(onClose).toHaveBeenCalledTimes(1);

  await press("Close");
  await press("Discard");
  expect(onClose).toHaveBeenCalledTimes(2);
});

test("only a quantity that can be negative gets a keypad with a minus sign", () => {
  openSheet();
  const signed = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  expect(screen.getByLabelText("Temperature")).toHaveProp("keyboardType", signed);
  expect(screen.getByLabelText("Humidity")).toHaveProp("keyboardType", "decimal-pad");
});

test("on iOS a sheet leaves at once, so that the next thing can open", () => {
  openSheet();
  const modal = screen.UNSAFE_getByType(Modal);
  expect(modal.props.animationType).toBe("fade");
  act(() => modal.props.onShow());
  expect(modal.props.animationType).toBe(Platform.OS === "ios" ? "none" : "fade");
});

test("on iOS a sheet scrolls back to the focused input once the keyboard is up", () => {
  const input = { measureLayout: (_content, onMeasured) => onMeasured(0, 448) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(input);
  openSheet();
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } }));
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? [[{ y: 400 }]] : []);
});

test("a screen that crashes is reported and offers a way back", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const screenBody = jest.fn(() => {
    throw new Error("Sample crash");
  });
  const Crashing = () => screenBody();
  render(
    <ErrorBoundary wayBack="Back to jobs">
      <Crashing />
    </ErrorBoundary>,
  );
  expect(captureException).toHaveBeenCalledTimes(1);

  screenBody.mockReturnValue(null);
  await press("Back to jobs");
  expect(screen.queryByText("Something went wrong")).toBeNull();
});
