// A photo's stage and place. A field on which several photos differ starts with nothing chosen.
import type { JobLog } from "@restoration/core/records/jobLog";
import { photoStageLabels } from "@restoration/core/records/labels";
import { photoEntity, photoStage } from "@restoration/core/records/photo";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import type { z } from "zod";
import { Button } from "@/components/shared/Button";
import { ChoiceField } from "@/components/shared/ChoiceField";

export const filingSchema = photoEntity.fields.pick({ stage: true, chamberId: true, pointId: true }).partial();

const stages = photoStage.options.map((value) => ({ value, label: photoStageLabels[value] }));
const optionsOf = (records: { id: string; name: string }[]) =>
  records.map(({ id, name }) => ({ value: id, label: name }));

export function FilingFields({ log }: { log: JobLog }) {
  const { control, setValue } = useFormContext<z.infer<typeof filingSchema>>();
  const { chamberId, pointId } = useWatch({ control });
  const [showsPoints, setShowsPoints] = useState(Boolean(pointId));
  const points = log.points.filter((point) => point.chamberId === chamberId);
  const chips = { control, variant: "chips" } as const;

  return (
    <>
      {log.chambers.length > 0 && (
        <ChoiceField
          {...chips}
          name="chamberId"
          label="Chamber"
          options={[{ value: null, label: "No chamber" }, ...optionsOf(log.chambers)]}
          onChosen={(chosen) => chosen !== chamberId && setValue("pointId", null, { shouldDirty: true })}
        />
      )}
      {points.length > 0 &&
        (showsPoints ? (
          <ChoiceField {...chips} optional name="pointId" label="Point" options={optionsOf(points)} />
        ) : (
          <Button compact variant="link" icon={MapPin} label="Choose a point" onPress={() => setShowsPoints(true)} />
        ))}
      <ChoiceField {...chips} optional name="stage" label="Stage" options={stages} />
    </>
  );
}
