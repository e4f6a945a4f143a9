// What the company's units are looked up by, kept beside each placement.
import { unitKeyOf } from "@restoration/core/input/identifier";
import type { Equipment } from "@restoration/core/records/equipment";

/** Raise `jobListVersion` with any change to these, or to how an identifier is folded. */
export function unitColumns(record: Equipment) {
  const unitKey = record.deletedAt ? null : unitKeyOf(record);
  return { unitKey, unitOrder: unitKey && record.placedAt + record.createdAt };
}
