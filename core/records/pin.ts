import { z } from "zod";
import { recordId } from "./fields";

const fraction = z.number().min(0).max(1);

/**
 * A place on a room's map, from its top left corner. It is one field, so two people's drags never mix. A pin put on a
 * photo names it, since the same fractions would be another spot on any other map.
 */
export const pin = z.object({ x: fraction, y: fraction, photoId: recordId.optional() });
export type Pin = z.infer<typeof pin>;
