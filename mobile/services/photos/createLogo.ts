// The company's logo. One chosen on this phone shows and prints at once, and reaches the server through the queue.
import { AppError } from "@restoration/core/protocol/errors";
import { logoHashIn } from "@restoration/core/protocol/media";
import { toInstant } from "@restoration/core/records/fields";
import { logoPath } from "../uploads/paths";
import type { Bytes, MediaPorts } from "../uploads/ports";
import { dataUri } from "./dataUri";
import { renditions } from "./renditions";
import type { PhotoDependencies } from "./savePhoto";
import { withImage } from "./withImage";

/** Needs no workspace, because Company Setup comes before one. Nothing if the user backs out. */
export async function pickLogo({ images, sources }: Pick<MediaPorts, "images" | "sources">) {
  const [picked] = await sources.pickFromLibrary({ many: false });
  if (!picked) return undefined;
  const rendered = withImage(images, picked, (image) => image.render(renditions.logo));
  return (await rendered.finally(() => sources.release(picked))).bytes;
}

export function createLogo({ clock, identity, media, newId, records, uploads }: PhotoDependencies) {
  async function currentHash() {
    const { unsent, arriving } = uploads.state.getState();
    const chosen = [...unsent, ...arriving].find(({ kind }) => kind === "logo");
    if (chosen) return chosen.sha256;
    return logoHashIn((await records.find("company", identity.companyId))?.logoUrl ?? null);
  }

  return {
    currentHash,

    /** Takes what `pickLogo` gave, or null to remove the logo. */
    async save(bytes: Bytes | null) {
      if (identity.role !== "owner") throw new AppError("owner_only");
      const sha256 = bytes && (await media.sha256(bytes));
      await uploads.keep(bytes && sha256 ? { [logoPath(sha256)]: bytes } : {}, (tx) =>
        uploads.enqueue(tx, { kind: "logo", id: newId(), jobId: null, sha256, madeAt: toInstant(clock.now()) }),
      );
    },

    /** Downloads it if need be. Null if the company has none; throws if it has one that cannot be had. */
    async dataUri() {
      const sha256 = await currentHash();
      if (!sha256) return null;
      await uploads.fetchLogo(sha256);
      const bytes = await media.files.read(logoPath(sha256));
      return bytes ? dataUri("png", bytes) : null;
    },
  };
}
