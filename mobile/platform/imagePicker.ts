// The system's camera and photo picker. The picker needs no permission: it hands over only what is chosen.
import { AppError } from "@restoration/core/protocol/errors";
import { reloadAppAsync } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import { AppState, Platform } from "react-native";
import { z } from "zod";
import { explainFullDisk } from "@/database/storageFailure";
import type { ImageSources, PickedImage } from "@/services/uploads/ports";

/** At full quality the picker copies each file as it is, where it would otherwise decode them all. */
const options: ImagePickerOptions = { mediaTypes: ["images"], exif: true, quality: 1 };

const cameraPhoto = "Camera photo";
const exifText = z.string().optional().catch(undefined);

const imagesIn = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    name: fileName ?? cameraPhoto,
    exifTime: exifText.parse(exif?.DateTimeOriginal),
    exifOffset: exifText.parse(exif?.OffsetTimeOriginal),
  }));

/** iOS answers before its picker has slid away, and drops a sheet that is opened or closed meanwhile. */
const slideAwayMs = Platform.OS === "ios" ? 600 : 0;

/** When the picker that has yet to answer was opened. */
let openSince: number | undefined;

async function imagesFrom(picking: Promise<ImagePickerResult>, failure: string) {
  openSince = Date.now();
  try {
    return imagesIn(await picking);
  } catch (cause) {
    const error = explainFullDisk(cause);
    throw error instanceof AppError ? error : new AppError("file_unreadable", failure, { cause });
  } finally {
    openSince = undefined;
    await new Promise<void>((resolve) => setTimeout(resolve, slideAwayMs));
  }
}

/** The camera writes into the picker's folder whether or not the app lives. A later file is the picker's copy of it. */
function cameraFile(openedAt: number) {
  const folder = new Directory(Paths.cache, "ImagePicker");
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  return files
    .map((file) => ({ file, writtenAt: file.lastModified ?? 0 }))
    .filter(({ file, writtenAt }) => file.size > 0 && writtenAt >= openedAt)
    .sort((a, b) => a.writtenAt - b.writtenAt)[0];
}

function interruptedPhoto(openedAt: number): PickedImage[] {
  const found = cameraFile(openedAt);
  if (!found) return [];
  const exifTime = new Date(found.writtenAt).toISOString().slice(0, 19).replace(/-/g, ":").replace("T", " ");
  return [{ uri: found.file.uri, name: cameraPhoto, exifTime, exifOffset: "+00:00" }];
}

const untilActive = () =>
  new Promise<void>((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const watching = AppState.addEventListener("change", (status) => {
      if (status !== "active") return;
      watching.remove();
      resolve();
    });
  });

/**
 * Call it as the app's root mounts. If a picker is open then, Android has destroyed the activity behind it: it will
 * never answer, and its native module refuses every later pick. Only a reload frees that, and then the photo is
 * recovered as after a kill.
 */
export async function reloadIfPickerLost() {
  if (openSince === undefined) return;
  const openedAt = openSince;
  // The root can mount before its activity has resumed, and until then the reload is refused.
  await untilActive();
  // The reload ends the abandoned call, which deletes the camera's file by its name.
  const file = cameraFile(openedAt)?.file;
  file?.rename(`kept-${file.name}`);
  await reloadAppAsync("The image picker lost its activity");
}

export const imageSources: ImageSources = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,

  async takePhoto() {
    const taken = await imagesFrom(
      launchCameraAsync(options),
      "The camera gave no photo. Try again, or use the library.",
    );
    // Some cameras write no time, but this photo's is known.
    return taken.map((image) => ({ ...image, exifTime: image.exifTime ?? new Date().toISOString() }));
  },

  pickFromLibrary: ({ many }) =>
    imagesFrom(
      launchImageLibraryAsync({ ...options, allowsMultipleSelection: many, orderedSelection: many }),
      "The library could not hand over those images. If they are in the cloud, connect first.",
    ),

  async takeInterrupted(source, openedAt) {
    // The picker keeps a result only if the activity was told of its end, which a low-memory kill does not do.
    if (source === "camera") return interruptedPhoto(openedAt);
    const result = await getPendingResultAsync();
    return result && "assets" in result ? imagesIn(result) : [];
  },

  release({ uri }) {
    const copy = new File(uri);
    if (uri.includes("/ImagePicker/") && copy.exists) copy.delete();
  },
};
