// What was done, where, and how much.
import { pointLabel, pointsInOrder } from "@restoration/core/drying/points";
import type { JobLog } from "@restoration/core/records/jobLog";
import { beyondRoom, offeredQuantities, workQuantity } from "@restoration/core/work/workForm";
import type { ListedItem } from "@restoration/core/work/workItems";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { RoomField } from "@/components/rooms/RoomField";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Choice } from "@/components/shared/Choice";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { LengthField } from "@/components/shared/LengthField";
import { NumberField } from "@/components/shared/NumberField";
import { useQuestionOnSave } from "@/components/shared/questionsOnSave";
import { useCompany } from "@/hooks/useCompany";
import type { TypedWork, ValidWork } from "./useWorkForm";

interface Props {
  form: UseFormReturn<TypedWork, unknown, ValidWork>;
  log: JobLog;
  items: ListedItem[];
}

export function WorkFields({ form: { control, setValue, formState }, log, items }: Props) {
  const { lengthUnit } = useCompany();
  const [itemId, chamberId, roomId, pointId, quantity] = useWatch({
    control,
    name: ["itemId", "chamberId", "roomId", "pointId", "quantity"],
  });
  const item = items.find(({ id }) => id === itemId);
  // The list folds away once it has been used, which brings the quantity onto a small screen.
  const [isListOpen, setListOpen] = useState(!item);
  const room = log.rooms.find(({ id }) => id === roomId);
  const offers = room && item ? offeredQuantities(room, item.unit, lengthUnit) : [];
  const isNewFigure = quantity !== formState.defaultValues?.quantity;
  const beyond = room && item && isNewFigure && beyondRoom(room, item, quantity, lengthUnit);
  useQuestionOnSave(
    control,
    "quantity",
    beyond
      ? { title: "More than the room?", message: beyond, confirmLabel: "Keep it", cancelLabel: "Change it" }
      : null,
  );
  const points = pointsInOrder(log).filter(
    (point) =>
      point.id === pointId ||
      (item?.category === "tear_out" && (room ? point.roomId === room.id : point.chamberId === chamberId)),
  );
  const bareChambers = log.chambers.filter(({ id }) => !log.rooms.some((each) => each.chamberId === id));
  const quantityField = { control, name: "quantity", label: "Quantity" } as const;

  return (
    <>
      <Card>
        <ChoiceField
          control={control}
          name="itemId"
          label="Item"
          variant="chips"
          options={items
            .filter((each) => isListOpen || each === item)
            .map(({ id, name, code }) => ({ value: id, label: code ? `${name} · ${code}` : name }))}
          onChosen={() => setListOpen(!isListOpen)}
        />
        {!isListOpen && <Button compact variant="link" label="Change item" onPress={() => setListOpen(true)} />}
      </Card>
      {item && (
        <Card>
          <RoomField control={control} name="roomId" log={log} />
          {!room && bareChambers.length > 0 && (
            <ChoiceField
              optional
              control={control}
              name="chamberId"
              label="Chamber"
              variant="chips"
              options={bareChambers.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
          {item.unit === "length" ? (
            <LengthField {...quantityField} />
          ) : (
            <NumberField {...quantityField} quantity={workQuantity(item.unit, lengthUnit)} />
          )}
          {offers.length > 0 && (
            <Choice
              label="From the room's size"
              variant="chips"
              options={offers}
              value={quantity}
              onChange={(figure) => setValue("quantity", figure, { shouldDirty: true, shouldValidate: true })}
            />
          )}
          {points.length > 0 && (
            <ChoiceField
              optional
              control={control}
              name="pointId"
              label="Point"
              variant="chips"
              options={points.map((point) => ({ value: point.id, label: pointLabel(log, point) }))}
            />
          )}
        </Card>
      )}
    </>
  );
}
