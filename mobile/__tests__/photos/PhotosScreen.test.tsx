import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sampleRecord } from "@restoration/core/testing/sampleRecords";
import { render, screen, userEvent } from "@testing-library/react-native";
import * as picker from "expo-image-picker";
import { Linking } from "react-native";
import { createStore } from "zustand/vanilla";
import { OpenJobContext } from "@/hooks/useJobLog";
import { WorkspaceContext } from "@/hooks/useWorkspace";
import { imageSources } from "@/platform/imagePicker";
import { PhotosScreen } from "@/screens/PhotosScreen";

jest.mock("expo-image-picker");

const log = assembleJobLog([sampleRecord("job")]);
const button = (name) => screen.getByRole("button", { name });

function showPhotos({ canEdit = true } = {}) {
  const access = { canEdit, lockReason: null };
  const photos = {
    state: createStore(() => ({ batch: null, progress: null, problems: [] })),
    addFrom: jest.fn(async () => false),
  };
  const workspace = {
    photos,
    media: { sources: imageSources },
    access: { watch: () => jest.fn(), forJob: () => access },
  };
  render(
    <WorkspaceContext value={workspace}>
      <OpenJobContext value={log}>
        <PhotosScreen navigation={{}} />
      </OpenJobContext>
    </WorkspaceContext>,
  );
  return photos;
}

beforeEach(() => jest.clearAllMocks());

it("check 4: with camera permission denied, Camera shows the message with library and Settings options", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const photos = showPhotos();

  await userEvent.press(button("Camera"));
  expect(await screen.findByText("Camera permission is off")).toBeOnTheScreen();
  await userEvent.press(button("Open Settings"));
  expect(openSettings).toHaveBeenCalledTimes(1);

  await userEvent.press(button("Camera"));
  await userEvent.press(await screen.findByRole("button", { name: "Choose from library" }));
  expect(photos.addFrom.mock.calls).toEqual([["library", log.job.id]]);
});

it("asks for the camera only when it is wanted, and opens it once allowed", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: "granted" });
  const photos = showPhotos();
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await userEvent.press(button("Camera"));
  expect(photos.addFrom.mock.calls).toEqual([["camera", log.job.id]]);
});

it("disables Camera and Library while the job is locked", () => {
  showPhotos({ canEdit: false });
  expect(button("Camera")).toBeDisabled();
  expect(button("Library")).toBeDisabled();
});
