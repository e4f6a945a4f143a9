// Changing and deleting photos. Adding one also keeps its files: see savePhoto.
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import type { EditContext } from "../editContext";

type PhotoDetails = Pick<FieldsOf<"photo">, "caption" | "chamberId" | "inReport">;

/** Pass only what was edited, so that a colleague's changes to the rest stand. */
export const changePhoto = (id: string, fields: PhotoDetails, startedFrom?: PhotoDetails): Edit[] => [
  { entity: "photo", id, fields, startedFrom },
];

export const deletePhoto = ({ now }: Pick<EditContext, "now">, id: string): Edit[] => [
  { entity: "photo", id, fields: { deletedAt: toInstant(now) } },
];
