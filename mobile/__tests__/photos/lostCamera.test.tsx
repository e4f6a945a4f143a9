// Android ends the app, or only its activity, behind the camera. The stand-in follows ImagePickerModule.kt.
import { render } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import * as picker from "expo-image-picker";
import { AppState } from "react-native";
import { App } from "@/App";
import { imageSources } from "@/platform/imagePicker";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
jest.mock("expo-image-picker");
jest.mock("@/navigation/SessionGate", () => ({ SessionGate: () => null }));
jest.mock("@/navigation/MemberApp", () => ({ MemberApp: () => null }));

const folder = new Directory(Paths.cache, "ImagePicker");
const writtenAt = new Map();
const cancelled = { canceled: true, assets: null };

function write(name, contents) {
  const file = new File(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(contents);
  writtenAt.set(contents, Date.now());
  return file;
}

/** The native module, whose result is never delivered. A reload cancels its call, which deletes the camera's file. */
function deafPicker() {
  let abandon;
  picker.getPendingResultAsync.mockResolvedValue(null);
  picker.launchCameraAsync.mockImplementation(() => {
    if (abandon) return Promise.resolve(cancelled);
    const target = write("target.jpg", "");
    return new Promise((resolve) => {
      abandon = () => {
        if (target.exists) target.delete();
        resolve(cancelled);
      };
    });
  });
  reloadAppAsync.mockReset().mockImplementation(async () => {
    if (AppState.currentState !== "active") throw new Error("The current activity is no longer available");
    abandon();
    abandon = undefined;
  });
}

const recovered = async (openedAt) =>
  (await imageSources.takeInterrupted("camera", openedAt)).map(({ uri }) => new File(uri).textSync());

let openedAt;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-04T15:00Z") });
  // The file system's own mock counts writes in place of a clock.
  jest.spyOn(File.prototype, "lastModified", "get").mockImplementation(function () {
    return writtenAt.get(this.textSync());
  });
  deafPicker();
  write("leftover.jpg", "another job's photo");
  jest.advanceTimersByTime(60_000);
  openedAt = Date.now();
});
afterEach(() => {
  folder.delete();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("after a kill, the photo is found in the picker's folder, once and with its time", async () => {
  jest.advanceTimersByTime(5_000);
  write("target.jpg", "the photo");
  jest.advanceTimersByTime(2_000);
  write("copy.jpg", "the ph");
  jest.advanceTimersByTime(3_600_000);

  expect(await recovered(openedAt)).toEqual(["the photo"]);
  expect(await imageSources.takeInterrupted("camera", openedAt)).toMatchObject([
    { exifTime: "2027:01:04 15:01:05", exifOffset: "+00:00" },
  ]);
});

test("if no photo was taken, neither the empty file nor an older one is taken for it", async () => {
  write("target.jpg", "");
  expect(await recovered(openedAt)).toEqual([]);
});

test("a new activity under an open camera reloads the app once it has resumed, which keeps the photo and frees the picker", async () => {
  const first = render(<App />);
  void imageSources.takePhoto();
  first.unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  write("target.jpg", "the photo");
  expect(await picker.launchCameraAsync()).toEqual(cancelled);

  const listeners = [];
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: jest.fn() };
  });
  AppState.currentState = "background";
  render(<App />);
  await jest.advanceTimersByTimeAsync(1_000);
  AppState.currentState = "active";
  for (const listener of listeners) listener("active");
  await jest.advanceTimersByTimeAsync(1_000);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(await picker.launchCameraAsync.mock.results[0].value).toEqual(cancelled);
  expect(await recovered(openedAt)).toEqual(["the photo"]);
});

test("a new activity after the picker has answered reloads nothing", async () => {
  picker.launchCameraAsync.mockResolvedValue(cancelled);
  void imageSources.takePhoto();
  await jest.advanceTimersByTimeAsync(1_000);
  render(<App />);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
