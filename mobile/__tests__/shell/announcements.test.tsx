import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { FieldFrame } from "@/components/shared/FieldFrame";
import { Notice } from "@/components/shared/Notice";

const speak = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
const spoken = () => speak.mock.calls.map(([message]) => message);
beforeEach(() => speak.mockClear());

test("a field's error is spoken with its label, once, and its hint is not", () => {
  const field = (error) => <FieldFrame label="Value" hint="From the meter" error={error} />;
  const { rerender } = render(field());
  for (const error of ["Enter a number", "Enter a number", undefined]) rerender(field(error));
  expect(speak.mock.calls).toEqual([["Value: Enter a number", { queue: true }]]);
});

test("a failure is spoken each time that it appears, and a page's standing note never", () => {
  const { rerender } = render(<Notice message="Invite your technicians" />);
  for (const message of ["Not saved", null, "Not saved"]) rerender(<Notice tone="attention" message={message} />);
  expect(spoken()).toEqual(["Not saved", "Not saved"]);
});
