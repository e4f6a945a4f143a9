import NetInfo from "@react-native-community/netinfo";
import { AppError } from "@restoration/core/protocol/errors";
import * as Sentry from "@sentry/react-native";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { openDatabaseAsync } from "expo-sqlite";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { defineBackgroundSync } from "@/platform/backgroundSync";
import { openSqlite } from "@/platform/sqlite";
import { onWakeSignal } from "@/platform/wakeSignals";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test("the database flushes every commit, prepares a statement once, and frees each, also one that fails", async () => {
  const prepared = [];
  const finalizeAsync = jest.fn();
  const executeForRawResultAsync = async (params) => {
    if (params.includes("bad")) throw new Error("Disk full");
    return { getAllAsync: async () => [params] };
  };
  const prepareAsync = async (sql) => (prepared.push(sql), { executeForRawResultAsync, finalizeAsync });
  openDatabaseAsync.mockResolvedValue({ prepareAsync, closeAsync: jest.fn() });

  const connection = await openSqlite("sample.db");
  expect(prepared).toEqual(expect.arrayContaining(["pragma journal_mode = wal", "pragma synchronous = full"]));
  expect(await connection.query("select ?, ?", [1, null])).toEqual([[1, null]]);
  expect(await connection.query("select ?, ?", [2, 3])).toEqual([[2, 3]]);
  expect(prepared.filter((sql) => sql === "select ?, ?")).toHaveLength(1);
  await Promise.all([connection.query("select ?, ?", [4, 5]), connection.query("select ?, ?", [6, 7])]);
  expect(prepared.filter((sql) => sql === "select ?, ?")).toHaveLength(2);
  await expect(connection.query("select ?", ["bad"])).rejects.toThrow("Disk full");
  expect(finalizeAsync).toHaveBeenCalledTimes(1);
  for (let count = 0; count < 300; count++) await connection.query(`select ${count}`, []);
  expect(prepared.length - finalizeAsync.mock.calls.length).toBe(100);
  await connection.close();
  expect(finalizeAsync).toHaveBeenCalledTimes(prepared.length);
});

test("the foreground and a network wake the app, even one said not to reach the internet", () => {
  const [remove, unsubscribe, wake, leaveFront] = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  const listen = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove });
  NetInfo.addEventListener.mockReturnValue(unsubscribe);
  const stop = onWakeSignal(wake, leaveFront);
  const [, onStatus] = listen.mock.lastCall;
  const [onNetwork] = NetInfo.addEventListener.mock.lastCall;

  onStatus("background");
  onNetwork({ isConnected: false });
  expect(wake).not.toHaveBeenCalled();
  onStatus("active");
  onNetwork({ isConnected: true, isInternetReachable: false });
  expect(wake).toHaveBeenCalledTimes(2);
  expect(leaveFront).toHaveBeenCalledTimes(1);

  stop();
  expect([remove.mock.calls.length, unsubscribe.mock.calls.length]).toEqual([1, 1]);
});

test("the background task tells the system how it went, and reports only what was unexpected", async () => {
  const send = jest.fn();
  defineBackgroundSync(send);
  const [name, task] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });

  expect(await task()).toBe(BackgroundTaskResult.Success);
  send.mockRejectedValueOnce(new AppError("offline")).mockRejectedValueOnce(new Error("Unexpected"));
  expect([await task(), await task()]).toEqual([BackgroundTaskResult.Failed, BackgroundTaskResult.Failed]);
  expect(Sentry.captureException).toHaveBeenCalledTimes(1);
});
