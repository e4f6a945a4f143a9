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

const explained = (message: string) => (cause: unknown) =>
  Promise.reject(new AppError("file_unreadable", message, { cause }));

export const imageSources: ImageSources = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,

  takePhoto: () =>
    launchCameraAsync(options).then(imagesIn, explained("The camera gave no photo. Try again, or use the library.")),

  pickFromLibrary: ({ many }) =>
    launchImageLibraryAsync({ ...options, allowsMultipleSelection: many, orderedSelection: many }).then(
      imagesIn,
      explained("The library could not hand over those images. If they are in the cloud, connect first."),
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
