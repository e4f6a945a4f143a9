// A photo's stage and place. A field on which several photos differ starts with nothing chosen.
import { pointLabel, pointsInOrder, roomOf } from "@restoration/core/drying/points";
import type { JobLog } from "@restoration/core/records/jobLog";
import { photoStageLabels } from "@restoration/core/records/labels";
import { photoEntity, photoStage } from "@restoration/core/records/photo";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import type { z } from "zod";
import { RoomField } from "@/components/rooms/RoomField";
import { Button } from "@/components/shared/Button";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { MapPin } from "@/constants/icons";

export const filingSchema = photoEntity.fields
  .pick({ stage: true, chamberId: true, roomId: true, pointId: true })
  .partial();

const stages = photoStage.options.map((value) => ({ value, label: photoStageLabels[value] }));

export function FilingFields({ log }: { log: JobLog }) {
  const { control, setValue } = useFormContext<z.infer<typeof filingSchema>>();
  const { chamberId, roomId, pointId } = useWatch({ control });
  const [showsPoints, setShowsPoints] = useState(Boolean(pointId));
  const points = pointsInOrder(log).filter(
    (point) => point.chamberId === chamberId && (!roomId || (roomOf(log, point)?.id ?? roomId) === roomId),
  );
  const clear = (...names: ("roomId" | "pointId")[]) =>
    names.forEach((name) => setValue(name, null, { shouldDirty: true }));
  const chips = { control, variant: "chips" } as const;

  return (
    <>
      {log.chambers.length > 0 && (
        <ChoiceField
          {...chips}
          name="chamberId"
          label="Chamber"
          options={[
            { value: null, label: "No chamber" },
            ...log.chambers.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChosen={(chosen) => chosen !== chamberId && clear("roomId", "pointId")}
        />
      )}
      {chamberId ? (
        <RoomField {...{ control, log, chamberId }} name="roomId" onChosen={() => clear("pointId")} />
      ) : null}
      {points.length > 0 &&
        (showsPoints ? (
          <ChoiceField
            {...chips}
            optional
            name="pointId"
            label="Point"
            options={points.map((point) => ({ value: point.id, label: pointLabel(log, point) }))}
          />
        ) : (
          <Button compact variant="link" icon={MapPin} label="Choose a point" onPress={() => setShowsPoints(true)} />
        ))}
      <ChoiceField {...chips} optional name="stage" label="Stage" options={stages} />
    </>
  );
}
