// Takes back a sealed row that a restore from backup lost.
import { kindOf, withDefaults } from "@restoration/core/records/entities";
import { rederive } from "@restoration/core/records/mergeEdit";
import { isLater, revisionOf, type Row } from "@restoration/core/sync/fieldVersions";
import type { Judging } from "./judging";
import { keepRecoveredText } from "./losingText";

const notUnlocked = { unlockType: "none", unlockedAt: null, editUntil: null } as const;

/** Files and unlocks come back through `reconcileJob` and `recoverUnlocks`, so a row's word is not taken for them. */
function withoutGrants(row: Row): Row {
  const { file } = kindOf(row.entity);
  if (file) return { ...row, [file.keyField]: null };
  return row.entity === "job" ? { ...row, ...notUnlocked } : row;
}

/** Gives `current` itself when the other row holds nothing newer. */
function withLaterFields(current: Row, recovered: Row): Row {
  const fields: Record<string, unknown> = recovered;
  const newest = revisionOf(current);
  let merged = current;
  for (const [name, version] of Object.entries(recovered.stamps ?? {})) {
    const held = current.stamps?.[name];
    if (held && !isLater(version, held)) continue;
    // Whoever has seen only the restored server's edits must not count as having seen this.
    const revision = Math.max(version.revision, newest + 1);
    merged = { ...merged, [name]: fields[name], stamps: { ...merged.stamps, [name]: { ...version, revision } } };
  }
  if (merged === current) return current;
  if (recovered.updatedAt > merged.updatedAt) merged.updatedAt = recovered.updatedAt;
  return rederive(merged);
}

export function recoverRow(judging: Judging, sealed: Row) {
  const { unit } = judging;
  // A member stands for an account, and is left to `recoverMembers`.
  if (sealed.entity === "member") return;
  const recovered = withDefaults(sealed);
  const current = unit.find(recovered.id);
  if (current && current.entity !== recovered.entity) return;

  const merged = current ? withLaterFields(current, recovered) : withoutGrants(recovered);
  if (current) keepRecoveredText(judging, current, recovered, merged);
  if (merged !== current) unit.put(merged);
}
