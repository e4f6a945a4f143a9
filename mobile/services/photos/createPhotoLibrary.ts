// Everything that screens and the report do with photos and the logo.
import type { FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { createCapture } from "./createCapture";
import { createLogo } from "./createLogo";
import { createPhotoFiles } from "./createPhotoFiles";
import type { PhotoDependencies } from "./savePhoto";

type PhotoDetails = Pick<FieldsOf<"photo">, "caption" | "chamberId" | "inReport">;

export function createPhotoLibrary(dependencies: PhotoDependencies) {
  const { clock, records } = dependencies;

  return {
    ...createCapture(dependencies),
    ...createPhotoFiles(dependencies),
    logo: createLogo(dependencies),

    /** By photo id. Pass only what was edited, so that a colleague's changes to the rest stand. */
    edit: (details: Record<string, PhotoDetails>) =>
      records.save(
        Object.entries(details)
          .filter(([, fields]) => Object.keys(fields).length > 0)
          .map(([id, fields]) => ({ entity: "photo", id, fields })),
      ),

    remove: (ids: readonly string[]) =>
      records.save(ids.map((id) => ({ entity: "photo", id, fields: { deletedAt: toInstant(clock.now()) } }))),
  };
}

export type PhotoLibrary = ReturnType<typeof createPhotoLibrary>;
