import { act, render, screen } from "@testing-library/react-native";
import { Freeze } from "react-freeze";
import { Text } from "react-native";
import { useNow } from "@/hooks/useNow";
import { WorkspaceContext } from "@/hooks/useWorkspace";
import { systemClock } from "@/services/systemClock";

const workspace = { clock: systemClock };
const Time = () => <Text>{new Date(useNow()).toISOString().slice(11, 16)}</Text>;
const list = (isCovered) => (
  <WorkspaceContext value={workspace}>
    <Freeze freeze={isCovered}>
      <Time />
    </Freeze>
  </WorkspaceContext>
);
const pass = (ms) => act(async () => jest.advanceTimersByTime(ms));

afterEach(() => jest.useRealTimers());

test("the time is renewed on the minute, and at once in a list that was covered for hours", async () => {
  jest.useFakeTimers({ now: Date.parse("2026-01-05T09:00:40Z") });
  render(list(false));
  await pass(20_000);
  expect(screen.getByText("09:01")).toBeOnTheScreen();

  await act(async () => screen.rerender(list(true)));
  await pass(3 * 3_600_000);
  await act(async () => screen.rerender(list(false)));
  await pass(1);
  expect(screen.getByText("12:01")).toBeOnTheScreen();
});
