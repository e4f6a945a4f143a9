// Everything that screens and the report do with photos and the logo.
import { createCapture } from "./createCapture";
import { createLogo } from "./createLogo";
import { createPhotoFiles } from "./createPhotoFiles";
import type { PhotoDependencies } from "./savePhoto";

export function createPhotoLibrary(dependencies: PhotoDependencies) {
  return {
    ...createCapture(dependencies),
    ...createPhotoFiles(dependencies),
    logo: createLogo(dependencies),
  };
}

export type PhotoLibrary = ReturnType<typeof createPhotoLibrary>;
