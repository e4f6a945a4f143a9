// Takes running units out: one, off site or to another chamber, or all of the job's at once.
import { departureForm } from "@restoration/core/drying/equipmentForms";
import { findUnit, unitHistories } from "@restoration/core/drying/unitHistory";
import { equipmentName } from "@restoration/core/records/equipment";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { optionsOf } from "@/components/readings/ChamberFields";
import { TimeField } from "@/components/shared/TimeField";
import { RoomField } from "@/components/rooms/RoomField";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { moveEquipment, removeAllEquipment, removeEquipment } from "@/services/drying/equipmentEdits";

type Schema = ReturnType<typeof departureForm>;

interface Props {
  log: JobLog;
  /** Left out, every running unit is removed. */
  unitId?: string;
  onClose: () => void;
}

export function DepartureSheet({ log, unitId, onClose }: Props) {
  const { lockReason } = useJobAccess(log.job);
  const save = useSaveEdits(log);
  const running = unitHistories(log).filter((unit) => unit.running);
  const one = findUnit(running, unitId ?? null)?.latest;
  const leaving = unitId ? (one ? [one] : []) : running.map(({ latest }) => latest);
  const shownNow = toInstant(useNow());
  const lastPlaced =
    leaving
      .map(({ placedAt }) => placedAt)
      .sort()
      .at(-1) ?? shownNow;
  const { form, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (_typed, now) => departureForm(now, lastPlaced),
    {
      chamberId: null,
      roomId: null,
      at: shownNow < lastPlaced ? lastPlaced : shownNow,
    },
  );
  const { control } = form;
  const toChamberId = useWatch({ control, name: "chamberId" });
  const moving = toChamberId !== null;
  const otherChambers = one ? log.chambers.filter(({ id }) => id !== one.chamberId) : [];

  return (
    <FormSheet
      {...{ form, onClose }}
      title={one ? equipmentName(one) : "Remove all equipment"}
      submitLabel={moving ? "Move" : `Remove ${countOf(leaving.length, "unit")}`}
      blockedReason={lockReason ?? (leaving.length === 0 ? "This equipment has been removed." : null)}
      onSubmit={({ chamberId, roomId, at }) =>
        save((context) => {
          if (!unitId) return markPicked(removeAllEquipment(context, at));
          const unit = { id: unitId };
          return markPicked(
            chamberId ? moveEquipment(context, unit, { chamberId, roomId }, at) : removeEquipment(context, [unit], at),
          );
        })
      }
    >
      {otherChambers.length > 0 && (
        <ChoiceField
          control={control}
          name="chamberId"
          label="Where to"
          variant="chips"
          onChosen={() => form.setValue("roomId", null)}
          options={[{ value: null, label: "Off site" }, ...optionsOf(otherChambers)]}
        />
      )}
      {moving && <RoomField {...{ control, log }} name="roomId" chamberId={toChamberId} />}
      <TimeField control={control} name="at" label={moving ? "Moved" : "Removed"} job={log.job} />
    </FormSheet>
  );
}
