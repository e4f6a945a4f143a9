// The signed-in app with the phone's components and native stack, on real SQLite and with no server.
import { randomUUID } from "node:crypto";
import { visitsOf } from "@restoration/core/drying/visits";
import { AppError } from "@restoration/core/protocol/errors";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sampleRecord, sampleUserId } from "@restoration/core/testing/sampleRecords";
import { captureException } from "@sentry/react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmProvider } from "@/components/shared/ConfirmDialog";
import { WorkspaceContext } from "@/hooks/useWorkspace";
import { MemberApp } from "@/navigation/MemberApp";
import { openWorkspace } from "@/services/openWorkspace";
import { writeServerRows } from "@/services/records/localRows";
import { savedProgress } from "@/services/records/syncProgress";
import { systemClock } from "@/services/systemClock";
import { openMemorySqlite } from "../../../tests/support/nodeSqlite";

// Nothing is laid out under jest, and FlashList draws only the rows that it has measured room for.
jest.mock("@shopify/flash-list", () => ({ FlashList: jest.requireActual("react-native").FlatList }));

const patiently = { timeout: 20_000 };
const press = async (role, name) => {
  const control = await screen.findByRole(role, { name }, patiently);
  await act(async () => fireEvent.press(control));
};
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const expectText = async (text) => expect(await screen.findByText(text, undefined, patiently)).toBeOnTheScreen();

async function openApp(records = []) {
  const company = sampleRecord("company");
  const workspace = await openWorkspace({
    identity: { userId: sampleUserId, companyId: company.id, role: "owner" },
    api: { call: () => Promise.reject(new AppError("offline")) },
    sqlite: await openMemorySqlite(),
    media: { files: { list: async () => [] }, sources: { takeInterrupted: async () => [] } },
    printing: {},
    clock: systemClock,
    newId: randomUUID,
    random: Math.random,
    reportError: captureException,
  });
  await workspace.database.write(({ db }) => writeServerRows(db, [company, sampleRecord("member"), ...records]));
  const synced = { cursor: "0.0.", pullComplete: true, recovering: false, lastSuccessAt: null };
  const clock = { serverTime: Date.now(), offsetMs: 0 };
  await workspace.sync.betweenRuns(() =>
    workspace.database.write(({ db }) => savedProgress.write(db, { ...synced, clock })),
  );
  render(
    <SafeAreaProvider>
      <ConfirmProvider>
        <WorkspaceContext value={workspace}>
          <MemberApp />
        </WorkspaceContext>
      </ConfirmProvider>
    </SafeAreaProvider>,
  );
  return workspace;
}

// Caches and clocks leave timers behind that would keep jest waiting.
beforeAll(() => jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] }));

test("a job is made offline, every tab of it opens, and it is deleted", async () => {
  await openApp();
  await expectText("No jobs yet – create your first job");
  await press("button", "New job");
  await type("Client name", "Sample Client");
  await type("Site address", "1 Example Street");
  await press("button", "Back");
  await press("button", "Keep editing");
  await press("button", "Save job");

  for (const tab of ["Photos", "Readings", "Chambers & Equipment", "Report", "Activity"]) await press("tab", tab);
  await expectText("Job created");

  await press("tab", "Overview");
  await press("button", "Delete job");
  await press("button", "Delete");
  await expectText("The job for Sample Client was deleted.");
  expect(captureException).not.toHaveBeenCalled();
}, 180_000);

test("a job's quantities and check wait until all of it has arrived, and the check names a unit's other job", async () => {
  const other = sampleRecord("job", { id: randomUUID(), clientName: "Other Client", status: "completed" });
  const records = [sampleRecord("job", { status: "open" }), other].flatMap((job) => {
    const chamber = sampleRecord("chamber", { jobId: job.id });
    const unit = { jobId: job.id, chamberId: chamber.id, label: "DH-1", placedAt: "2026-03-02T09:00:00.000Z" };
    return [job, chamber, sampleRecord("equipment", unit)];
  });
  const { sync } = await openApp(records);
  const setWhole = (pullComplete) => act(async () => sync.state.setState({ pullComplete }));
  await press("button", /Sample Client/);
  await setWhole(false);
  await expectText("Waiting for the rest of the job");
  await press("button", /^Work performed/);
  await press("button", /^Quantities/);
  await expectText("This job is still arriving");
  expect(screen.queryByText(/1 unit: DH-1/)).toBeNull();

  await setWhole(true);
  await expectText(/1 unit: DH-1/);
  await press("button", "Back");
  await press("button", "Back");
  await press("button", /^Check before leaving/);
  await press("button", /^1 unit also logged on another job/);
  await expectText(/Also on the job for Other Client/);
}, 180_000);

test("the list's day number moves on at midnight", async () => {
  jest.setSystemTime(new Date("2026-03-03T23:50:30Z"));
  const job = sampleRecord("job", { timeZone: "UTC", status: "open" });
  const chamber = sampleRecord("chamber", { jobId: job.id });
  const unit = { jobId: job.id, chamberId: chamber.id, placedAt: "2026-03-02T09:00:00.000Z", removedAt: null };
  await openApp([job, chamber, sampleRecord("equipment", unit)]);
  await expectText("Day 2 · 1 unit running");

  while (Date.now() < Date.parse("2026-03-04T00:00:00Z")) await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(screen.getByText("Day 3 · 1 unit running")).toBeOnTheScreen();
});

test("an app suspended overnight in the middle of a visit wakes to a fresh one", async () => {
  jest.setSystemTime(new Date("2026-03-03T21:00:00Z"));
  const job = sampleRecord("job", { timeZone: "UTC", status: "open" });
  const chamber = sampleRecord("chamber");
  const { records } = await openApp([job, chamber, sampleRecord("readingPoint", { chamberId: chamber.id })]);
  const enter = async (...figures) => {
    const keys = figures.flatMap((figure) => [...String(figure), "Next"]);
    await screen.findByLabelText("Keypad", undefined, patiently);
    for (const key of keys) await act(async () => fireEvent.press(screen.getByLabelText(key)));
  };
  await press("button", /Sample Client/);
  await press("button", "Start visit");
  await enter(20, 50, 41, 19);
  await expectText("Saved 41 % WME");

  // No timer runs while it is suspended.
  jest.setSystemTime(new Date("2026-03-04T08:00:00Z"));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([name, hear]) => name === "change" && hear("active")),
  );
  await expectText(/This is a new visit/);
  expect(screen.getByRole("button", { name: /^Temperature: empty.*typing/ })).toBeOnTheScreen();
  await enter(22, 45, 20);
  await expectText("Saved 20 % WME");

  expect(visitsOf(assembleJobLog(await records.ofJob(job.id)))).toMatchObject([
    { day: "2026-03-03", readings: [{ value: 41 }], airReadings: [{ tempC: 20, rhPct: 50 }] },
    { day: "2026-03-04", readings: [{ value: 20 }], airReadings: [{ tempC: 22, rhPct: 45 }] },
  ]);
}, 180_000);
