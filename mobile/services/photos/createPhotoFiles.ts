// A photo's bytes, from this phone or else from the server. What is downloaded stays for use offline.
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import { getPhotoEndpoint, getThumbnailEndpoint } from "@restoration/core/protocol/media";
import type { Photo } from "@restoration/core/records/photo";
import pLimit from "p-limit";
import { photoPath, thumbnailPath } from "../uploads/paths";
import { dataUri } from "./dataUri";
import type { PhotoDependencies } from "./savePhoto";
import { withImage } from "./withImage";

export type ShownPhoto = Pick<Photo, "id" | "sha256" | "remoteKey">;
export type PhotoSize = "thumbnail" | "full";

export function createPhotoFiles({ media: { files, images }, uploads }: PhotoDependencies) {
  // Apart, so that an opened photo never waits behind a grid of thumbnails.
  const lanes = { thumbnail: pLimit(4), full: pLimit(3) };

  /** Throws "file_missing" for a photo that is still only on a colleague's phone. `signal` gives up a wait in line. */
  async function uriOf(photo: ShownPhoto, size: PhotoSize, signal?: AbortSignal) {
    const path = size === "full" ? photoPath(photo) : thumbnailPath(photo);
    if (size === "full") uploads.markOpened(path);
    const held = async () => (await files.uriOf(path)) ?? (await files.uriOf(photoPath(photo)));
    const fetchInTurn = async () => {
      if (!signal?.aborted && !(await held())) {
        const remote =
          size === "full"
            ? { endpoint: getPhotoEndpoint, sha256: photo.sha256 }
            : { endpoint: getThumbnailEndpoint, sha256: null };
        await uploads.fetchAndKeep(path, { ...remote, params: { id: photo.id } });
      }
      return held();
    };
    const uri = (await held()) ?? (photo.remoteKey && (await lanes[size](fetchInTurn)));
    if (!uri) throw new AppError("file_missing", "This photo is still on a colleague's phone");
    return uri;
  }

  return {
    uriOf,

    /** On this phone, or on the server. */
    canBeHad: async (photo: ShownPhoto) => Boolean(photo.remoteKey ?? (await files.uriOf(photoPath(photo)))),

    /** Downloads whichever of the photos this phone lacks, and gives those that could not be had. */
    async fetchMissing<Wanted extends ShownPhoto>(
      photos: readonly Wanted[],
      onProgress?: (done: number, total: number) => void,
    ) {
      for (const photo of photos) uploads.markOpened(photoPath(photo));
      const held = new Set(await files.list("photos"));
      const wanted = photos.filter((photo) => !held.has(photoPath(photo)));
      const fetched = new Set<Wanted>();
      const twoAtOnce = pLimit(2);
      let offlineInARow = 0;
      let done = 0;

      async function fetchOne(photo: Wanted) {
        try {
          // Without this, a dead connection would cost a deadline for every photo.
          if (offlineInARow >= 2) return;
          await uriOf(photo, "full");
          fetched.add(photo);
          offlineInARow = 0;
        } catch (error) {
          if (!(error instanceof AppError) || error.code === "storage_full") throw error;
          if (error.code === "offline") offlineInARow++;
        } finally {
          onProgress?.(++done, wanted.length);
        }
      }
      await Promise.all(wanted.map((photo) => twoAtOnce(() => fetchOne(photo))));
      return wanted.filter((photo) => !fetched.has(photo));
    },

    /** A JPEG data URI, with `quality` from 0 to 1. Nothing if the photo is not on this phone, or is unreadable. */
    async printCopy(photo: ShownPhoto, longSide: number, quality: number) {
      const uri = await files.uriOf(photoPath(photo));
      if (!uri) return undefined;
      try {
        const rendition = { longSide, quality, format: "jpeg" } as const;
        const { bytes } = await withImage(images, { uri, name: photo.id }, (image) => image.render(rendition));
        return dataUri("jpeg", bytes);
      } catch (error) {
        if (hasCode(error, "file_unreadable")) return undefined;
        throw error;
      }
    },
  };
}
