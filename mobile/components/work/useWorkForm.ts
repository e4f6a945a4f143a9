// The state of the form for work: what it starts with, and what saving it makes.
import { isSame } from "@restoration/core/records/changedFields";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Work } from "@restoration/core/records/work";
import { workForm } from "@restoration/core/work/workForm";
import { copyOfItem, tearOutFor } from "@restoration/core/work/workItems";
import { shownQuantity } from "@restoration/core/work/workUnits";
import { useState } from "react";
import type { z } from "zod";
import { useCompany } from "@/hooks/useCompany";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { addWork, changeWork } from "@/services/work/workEdits";
import { useWorkItems } from "./useWorkItems";

type Schema = ReturnType<typeof workForm>;
export type TypedWork = z.input<Schema>;
export type ValidWork = z.output<Schema>;

/** The list as it stood when the form opened. Logged work keeps its own item, even one that the list has lost. */
function useOfferedItems(work: Work | undefined) {
  const listed = useWorkItems().filter(({ hidden }) => !hidden);
  const [items] = useState(() =>
    !work || listed.some((item) => isSame(copyOfItem(item), copyOfItem(work)))
      ? listed
      : [{ ...copyOfItem(work), id: work.id, hidden: false }, ...listed],
  );
  return items;
}

/** `pointId` starts a new entry as the tear-out of that point's material. */
export function useWorkForm(log: JobLog, work: Work | undefined, pointId: string | undefined) {
  const { lengthUnit } = useCompany();
  const save = useSaveEdits(log);
  const now = useNow();
  const items = useOfferedItems(work);
  const itemOf = (itemId: string) => items.find(({ id }) => id === itemId);
  const point = log.points.find(({ id }) => id === pointId);
  const firstItem = work
    ? items.find((item) => isSame(copyOfItem(item), copyOfItem(work)))
    : tearOutFor(items, point?.material ?? "");

  const { form, touched, markPicked } = useTypedForm<TypedWork, ValidWork>(
    (typed, time) =>
      workForm(itemOf(typed.itemId)?.unit ?? "each", lengthUnit, time, work?.performedAt ?? point?.retiredAt),
    {
      itemId: firstItem?.id ?? "",
      quantity: work ? String(shownQuantity(work, lengthUnit)) : "",
      chamberId: (work ?? point)?.chamberId ?? null,
      roomId: (work ?? point)?.roomId ?? null,
      pointId: work?.pointId ?? point?.id ?? null,
      performedAt: work?.performedAt ?? point?.retiredAt ?? toInstant(now),
      afterHours: work?.afterHours ?? false,
      photoIds: work?.photoIds ?? log.photos.flatMap((photo) => (photo.pointId === pointId ? photo.id : [])),
      note: work?.note ?? "",
    },
  );

  function submit(valid: ValidWork) {
    const { itemId, ...details } = valid;
    const { itemId: newItemId, ...edited } = touched(valid);
    const item = itemOf(itemId);
    if (!item) throw new Error("The form allowed an item that it does not list");
    // Kept beside the room, so that the work still has a place if the room is deleted.
    const chamberId = log.rooms.find(({ id }) => id === valid.roomId)?.chamberId ?? valid.chamberId;
    return save((context) => {
      if (!work) {
        const performedAt = edited.performedAt ?? point?.retiredAt ?? toInstant(context.now);
        const edits = addWork(context, { ...details, ...copyOfItem(item), chamberId, performedAt });
        return markPicked(edits, point?.retiredAt);
      }
      const wanted = {
        ...edited,
        ...((newItemId ?? edited.quantity) && copyOfItem(item)),
        ...(newItemId && item.unit !== work.unit && { quantity: valid.quantity }),
        ...(edited.roomId && { chamberId }),
      };
      return markPicked(changeWork(context, work, wanted, form.formState.defaultValues?.note));
    });
  }

  return { form, items, submit };
}
