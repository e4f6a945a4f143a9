// The system's camera and photo picker. The picker needs no permission: it hands over only what is chosen.
import { AppError } from "@restoration/core/protocol/errors";
import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";
import { z } from "zod";
import type { ImageSources } from "@/services/uploads/ports";

/** At full quality the picker copies each file as it is, where it would otherwise decode them all. */
const options: ImagePickerOptions = { mediaTypes: ["images"], exif: true, quality: 1 };

const exifText = z.string().optional().catch(undefined);

const imagesIn = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    name: fileName ?? "Camera photo",
    exifTime: exifText.parse(exif?.DateTimeOriginal),
    exifOffset: exifText.parse(exif?.OffsetTimeOriginal),
  }));

/** iOS answers before its picker has slid away, and drops a sheet that is opened or closed meanwhile. */
const slideAwayMs = Platform.OS === "ios" ? 600 : 0;

async function imagesFrom(picking: Promise<ImagePickerResult>, failure: string) {
  try {
    return imagesIn(await picking);
  } catch (cause) {
    throw new AppError("file_unreadable", failure, { cause });
  } finally {
    await new Promise<void>((resolve) => setTimeout(resolve, slideAwayMs));
  }
}

export const imageSources: ImageSources = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,

  takePhoto: () => imagesFrom(launchCameraAsync(options), "The camera gave no photo. Try again, or use the library."),

  pickFromLibrary: ({ many }) =>
    imagesFrom(
      launchImageLibraryAsync({ ...options, allowsMultipleSelection: many, orderedSelection: many }),
      "The library could not hand over those images. If they are in the cloud, connect first.",
    ),

  async takeInterrupted() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? imagesIn(result) : [];
  },

  release({ uri }) {
    const copy = new File(uri);
    if (uri.includes("/ImagePicker/") && copy.exists) copy.delete();
  },
};
