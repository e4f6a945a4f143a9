// Parses a request's changes one by one, and puts their times on the server's clock.
import { randomUUID } from "node:crypto";
import { changeSchema, parseVersionedEntity, type Change, type SyncRequest } from "@restoration/core/protocol/sync";
import { isAutomatic } from "@restoration/core/records/activity";
import { parseEdit, Refusal, refusalOfIssues } from "@restoration/core/records/applyEdit";
import { changedFields } from "@restoration/core/records/changedFields";
import { entities, type Edit, type EntityName } from "@restoration/core/records/entities";
import { correctTimes, significantOffset } from "@restoration/core/sync/clocks";
import { trueEditTimes } from "@restoration/core/sync/editTimes";
import type { IncomingVersion } from "@restoration/core/sync/fieldVersions";
import { schemaVersion } from "@restoration/core/sync/schemaVersions";
import { z } from "zod";

export interface ReadChange extends Pick<Change, "seen" | "describes"> {
  changeId: string;
  edit: Edit;
  madeAt: number;
  /** The server's time at the device's last sync before the edit. */
  lastSyncAt?: number;
  /** The fields whose times are only a guess, and the first change that shares the guess. */
  guess?: { fields: string[]; firstChangeId: string };
  version: IncomingVersion;
}

export interface MalformedChange {
  changeId: string | null;
  refusal: Refusal;
}

// The same schemas as generated code, which a phone could not run.
const quickChangeSchema = z.compile(changeSchema);
const quickEditSchemas = new Map(Object.entries(entities).map(([name, { edit }]) => [name, z.compile(edit)]));
const quickEditSchemaOf = (entity: EntityName) => quickEditSchemas.get(entity) ?? entities[entity].edit;

function changeIdOf(given: unknown) {
  const changeId = typeof given === "object" && given !== null && "changeId" in given && given.changeId;
  return typeof changeId === "string" ? changeId : null;
}

/** Version 1 queued a correction directly after its edit, and did not name it. */
function editBefore(edit: Edit, sequence: number | undefined, previous: ReadChange | undefined) {
  const isCorrection = edit.entity === "activity" && edit.fields.mark === "correction";
  if (!isCorrection || !isAutomatic(edit.entity, edit.fields) || !previous || !sequence) return undefined;
  const isItsEdit = previous.version.sequence === sequence - 1 && previous.version.seenRevision !== undefined;
  return isItsEdit ? [{ id: previous.edit.id, changeId: previous.changeId }] : undefined;
}

export function readChanges(request: SyncRequest, userId: string, now: number) {
  const { changes, laterStamps = [], deviceNow, deviceId } = request;
  const requestClock = { serverTime: now, offsetMs: deviceNow ? significantOffset(now - Date.parse(deviceNow)) : 0 };
  // One user can have two devices, so a client that names none is known only for the length of its request.
  const by = deviceId ?? randomUUID();
  const parsedChanges = changes.map((given) => quickChangeSchema.safeParse(given));
  const wellFormed = parsedChanges.flatMap(({ data }) => data ?? []);
  const stamps = [...wellFormed, ...laterStamps].map(({ updatedAt, clock }) => ({
    stampedAt: Date.parse(updatedAt),
    clock,
  }));
  const times = trueEditTimes(stamps, requestClock);
  let timesTaken = 0;
  let previous: ReadChange | undefined;

  return parsedChanges.map((parsed, index): ReadChange | MalformedChange => {
    if (!parsed.success) return { changeId: changeIdOf(changes[index]), refusal: refusalOfIssues(parsed.error.issues) };
    const { madeAt = now, guessedWith } = times[timesTaken++] ?? {};
    const { changeId, updatedAt, clock, sequence, seenRevision, seen, describes, picked } = parsed.data;
    const { entity, needs } = parseVersionedEntity(parsed.data.entity);
    if (needs > schemaVersion) {
      return { changeId, refusal: new Refusal("server_outdated", `It needs a server of schema version ${needs}`) };
    }
    const edit = parseEdit({ entity, id: parsed.data.id, fields: parsed.data.fields }, quickEditSchemaOf);
    if (edit instanceof Refusal) return { changeId, refusal: edit };
    // A client may queue its upload state like any edit. There is nothing to store, and nothing to put right either.
    const isUploadState = edit.entity === "photo" && "uploadState" in parsed.data.fields;
    if (Object.keys(edit.fields).length === 0 && !isUploadState) {
      return { changeId, refusal: new Refusal("invalid", "fields: None of them is one that a device may write") };
    }

    const corrected = correctTimes(picked ? { ...edit, picked } : edit, Date.parse(updatedAt), madeAt, now);
    const firstGuessed = guessedWith === undefined ? undefined : wellFormed[guessedWith];
    previous = {
      changeId,
      seen,
      describes: describes ?? editBefore(edit, sequence, previous),
      lastSyncAt: clock?.serverTime,
      edit: corrected,
      guess: firstGuessed && {
        fields: Object.keys(changedFields<object>(edit.fields, corrected.fields)),
        firstChangeId: firstGuessed.changeId,
      },
      madeAt,
      version: { at: Math.min(madeAt, now), by, userId, sequence, seenRevision },
    };
    return previous;
  });
}
