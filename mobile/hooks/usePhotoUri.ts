import { AppError, hasCode } from "@restoration/core/protocol/errors";
import { useEffect, useState } from "react";
import type { PhotoSize, ShownPhoto } from "@/services/photos/createPhotoFiles";
import { useWorkspace } from "./useWorkspace";

interface PhotoSource {
  uri?: string;
  /** "elsewhere" is a photo that a colleague's phone has not uploaded yet. */
  absence?: "elsewhere" | "offline" | "failed";
}

/** An address to draw a photo from. A download that fails is tried again after each sync while it is on screen. */
export function usePhotoUri({ id, sha256, remoteKey }: ShownPhoto, size: PhotoSize): PhotoSource {
  const { photos, sync, reportError } = useWorkspace();
  const [found, setFound] = useState<PhotoSource & { id: string }>();

  useEffect(() => {
    const gone = new AbortController();
    let failed = false;
    async function load() {
      failed = false;
      try {
        const uri = await photos.uriOf({ id, sha256, remoteKey }, size, gone.signal);
        if (!gone.signal.aborted) setFound({ id, uri });
      } catch (error) {
        if (!(error instanceof AppError)) reportError(error);
        failed = true;
        const absence = hasCode(error, "offline") ? "offline" : remoteKey ? "failed" : "elsewhere";
        if (!gone.signal.aborted) setFound({ id, absence });
      }
    }
    void load();
    const unsubscribe = sync.state.subscribe((now, before) => {
      if (failed && now.lastSuccessAt !== before.lastSuccessAt) void load();
    });
    return () => {
      gone.abort();
      unsubscribe();
    };
  }, [id, sha256, remoteKey, size, photos, sync, reportError]);

  // A recycled cell must not show the photo that it held before.
  return found?.id === id ? found : {};
}
