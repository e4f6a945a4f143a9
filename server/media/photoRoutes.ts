// A photo's bytes, up and down.
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import {
  getPhotoEndpoint,
  getThumbnailEndpoint,
  putPhotoEndpoint,
  thumbnailLongSide,
} from "@restoration/core/protocol/media";
import type { Photo } from "@restoration/core/records/photo";
import type { FastifyInstance } from "fastify";
import sharp from "sharp";
import type { ServerContext } from "../context";
import { addRoute } from "../http/addRoute";
import { inCompanyCommit } from "../sync/companyCommit";
import { inDecodingTurn } from "./decoding";
import { photoKind, requireWholeImage, unreadableImage } from "./fileKinds";
import { livePhoto } from "./liveRecords";
import { openStored, storedPath, withTempFile } from "./mediaFolder";
import { receiveFile } from "./receiveFile";
import { openFileOf, openWholeFileOf } from "./reconcile";
import { sendFile } from "./sendFile";
import { fileKey, thumbnailKey } from "./storageKeys";

/** Made when first asked for: a company with one phone never needs any. */
async function makeThumbnail(context: ServerContext, photo: Photo) {
  const path = storedPath(context, fileKey(photo));
  const bytes = await inDecodingTurn(photo.companyId, path, () =>
    sharp(path, { autoOrient: true, failOn: "none" })
      .resize(thumbnailLongSide, thumbnailLongSide, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 70 })
      .toBuffer()
      .catch((error: unknown) => Promise.reject(unreadableImage(error))),
  );
  await withTempFile(context, { write: (file) => file.writeFile(bytes) }, (tempFile) =>
    inCompanyCommit(context.db, photo.companyId, async ({ tx, companyId }) => {
      await tempFile.storeAs(thumbnailKey(await livePhoto(tx, companyId, photo.id)));
    }),
  );
}

export function addPhotoRoutes(app: FastifyInstance) {
  const { context } = app;

  // Those who ask for one thumbnail together wait for the same work.
  const beingMade = new Map<string, Promise<void>>();
  async function openNewThumbnail(photo: Photo) {
    const key = thumbnailKey(photo);
    const making = beingMade.get(key) ?? makeThumbnail(context, photo).finally(() => beingMade.delete(key));
    beingMade.set(key, making);
    await making;
    return openStored(context, key);
  }

  addRoute(app, putPhotoEndpoint, ({ caller: { companyId }, params: { id }, request }) =>
    receiveFile(request, { companyId, kind: photoKind }, async (tempFile, sha256) => {
      const store = (isKnownWhole: boolean) =>
        inCompanyCommit(context.db, companyId, async ({ tx, write }) => {
          // Read only now, under the lock: it may have been edited, uploaded or deleted while the bytes came in.
          const photo = await livePhoto(tx, companyId, id);
          if (photo.sha256 && photo.sha256 !== sha256) throw new AppError("upload_damaged");
          if (!photo.sha256 && !isKnownWhole) return undefined;
          const remoteKey = fileKey(photo);
          await tempFile.storeAs(remoteKey, () => write(photo.remoteKey ? [] : [{ ...photo, remoteKey, sha256 }]));
          return { remoteKey };
        });
      let stored = await store(false);
      // Decoding is too slow to do under the lock.
      while (!stored) {
        await inDecodingTurn(companyId, tempFile.path, () => requireWholeImage(tempFile.path));
        stored = await store(true);
      }
      return stored;
    }).catch(async (error: unknown) => {
      // That there is no such photo says more than what was wrong with its bytes.
      if (hasCode(error, "unsupported_type", "file_unreadable")) await livePhoto(context.db, companyId, id);
      throw error;
    }),
  );

  addRoute(app, getPhotoEndpoint, async ({ caller, params, reply }) => {
    const photo = await livePhoto(context.db, caller.companyId, params.id);
    return sendFile(reply, await openWholeFileOf(app, photo), getPhotoEndpoint.returns);
  });

  addRoute(app, getThumbnailEndpoint, async ({ caller, params, reply }) => {
    const photo = await livePhoto(context.db, caller.companyId, params.id);
    const original = await openFileOf(app, photo);
    if (!original) throw new AppError("file_missing");
    await original.close();
    const thumbnail = (await openStored(context, thumbnailKey(photo))) ?? (await openNewThumbnail(photo));
    return sendFile(reply, thumbnail, getThumbnailEndpoint.returns);
  });
}
