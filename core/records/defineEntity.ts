// The shape that every synced record shares, and how an entity states the rest.
import { z } from "zod";
import { instant, recordId } from "./fields";

interface Definition<Name extends string, Writable extends z.ZodRawShape, Owned extends z.ZodRawShape> {
  name: Name;
  /** What a device may write. */
  writable: Writable;
  /** What a new record holds for the writable fields that it leaves out. The others are required. */
  defaults: Partial<z.output<z.ZodObject<Writable>>>;
  /** What the server alone writes. */
  owned: Owned;
}

export function defineEntity<const Name extends string, Writable extends z.ZodRawShape, Owned extends z.ZodRawShape>({
  name,
  writable,
  defaults,
  owned,
}: Definition<Name, Writable, Owned>) {
  const fields = z.object(writable);
  const shared = { id: recordId, companyId: recordId, createdAt: instant, updatedAt: instant };
  return {
    defaults,
    fields,
    /** One change's fields. Parsing drops whatever a device may not write. */
    edit: z.object({ ...writable, deletedAt: instant.nullable() }).partial(),
    record: z.object({ entity: z.literal(name), ...shared, deletedAt: instant.nullable(), ...writable, ...owned }),
  };
}
