// The rules that span fields or records, checked on a record as it stands after an edit.
import { moistureSymbols } from "../drying/units";
import type { SyncedRecord } from "./entities";
import { isWithin, rangeMessage, ranges, type MoistureScale } from "./measures";

interface FieldProblem {
  field: string;
  message: string;
}

function scaleProblem(field: string, value: number | null, scale: MoistureScale): FieldProblem | null {
  if (value === null || isWithin(value, ranges[scale])) return null;
  return { field, message: rangeMessage(ranges[scale], moistureSymbols[scale]) };
}

export function placementProblem({ placedAt, removedAt }: { placedAt: string; removedAt: string | null }) {
  if (removedAt === null || removedAt >= placedAt) return null;
  return { field: "removedAt", message: "The removal cannot be before the placement" };
}

export function recordProblem(record: SyncedRecord, parent: SyncedRecord | undefined): FieldProblem | null {
  switch (record.entity) {
    case "reading":
      return parent?.entity === "readingPoint" ? scaleProblem("value", record.value, parent.scale) : null;
    case "readingPoint":
      return (
        scaleProblem("dryGoal", record.dryGoal, record.scale) ??
        scaleProblem("dryStandard", record.dryStandard, record.scale)
      );
    case "equipment":
      return placementProblem(record);
    default:
      return null;
  }
}
