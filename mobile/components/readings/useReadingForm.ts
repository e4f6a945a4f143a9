// The add form's values, and what saving them does.
import { noonOf } from "@restoration/core/drying/calendar";
import { newRecord, readingForm, touchedValues } from "@restoration/core/drying/forms";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Reading } from "@restoration/core/records/reading";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { useState } from "react";
import type { z } from "zod";
import { useCompany } from "@/hooks/useCompany";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { addReadingAtNewPoint, addReadingAtPoint, livePoint } from "@/services/drying/formEdits";
import { changePoint } from "@/services/drying/pointEdits";
import { correctReading } from "@/services/drying/readingEdits";
import type { EditContext } from "@/services/editContext";
import { shownAir } from "./AirFields";
import { shownChamber } from "./ChamberFields";
import { shownMaterial } from "./MaterialFields";

type Schema = ReturnType<typeof readingForm>;

/** Where there are points to choose from, none is chosen: a value must not land on the wrong one by default. */
const unchosenPoint = ({ points }: JobLog, chamberId: string) =>
  points.some((point) => point.chamberId === chamberId) ? "" : newRecord;

export function useReadingForm(log: JobLog, reading: Reading | undefined, opened: { pointId?: string; day?: string }) {
  const company = useCompany();
  const now = useNow();
  const save = useSaveEdits(log);
  const findPoint = (id: string | undefined) => log.points.find((point) => point.id === id);
  // The point as its fields were filled in, so that only what is changed here is written to it.
  const [shownPoint, setShownPoint] = useState(findPoint(reading?.pointId ?? opened.pointId));

  const chamber = shownChamber(log, (shownPoint ?? findPoint(log.readings.at(-1)?.pointId))?.chamberId);
  const { form, touched, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (typed, time) => readingForm(typed, time, reading?.takenAt),
    {
      ...chamber,
      ...shownMaterial(shownPoint, company.moistureScale),
      ...shownAir(reading, company.tempUnit),
      pointId: shownPoint?.id ?? unchosenPoint(log, chamber.chamberId),
      name: "",
      value: reading ? String(reading.value) : "",
      takenAt: reading?.takenAt ?? toInstant(opened.day ? Math.min(now, noonOf(opened.day, log.job.timeZone)) : now),
    },
  );

  function showPoint(point: ReadingPoint | undefined) {
    if (!point && !shownPoint) return;
    const { material, scale, dryGoal, meter } = shownMaterial(point, company.moistureScale);
    setShownPoint(point);
    form.setValue("material", material);
    form.setValue("meter", meter);
    form.setValue("scale", scale);
    form.setValue("dryGoal", dryGoal, { shouldValidate: form.formState.isSubmitted });
  }

  function editsFor(context: EditContext, valid: z.output<Schema>) {
    const { pointId, chamberId, chamberName, name, scale } = valid;
    const { material, dryGoal } = touchedValues(valid, shownMaterial(shownPoint, scale), form.getValues());
    const edited = touched(valid);
    if (reading) {
      const point = livePoint(log, pointId);
      const { value, tempC, rhPct, takenAt } = edited;
      return [
        ...changePoint(context, point, { material, dryGoal }),
        ...correctReading(context, point, reading, { value, tempC, rhPct, takenAt }),
      ];
    }
    const takenAt = edited.takenAt ?? (opened.day ? valid.takenAt : toInstant(context.now));
    const details = { value: valid.value, tempC: valid.tempC, rhPct: valid.rhPct, takenAt };
    if (pointId !== newRecord) return addReadingAtPoint(context, pointId, { material, dryGoal }, details);
    const point = {
      chamberId,
      chamberName,
      name,
      scale,
      material: valid.material,
      meter: valid.meter,
      dryGoal: valid.dryGoal,
      dryStandard: null,
    };
    return addReadingAtNewPoint(context, point, details);
  }

  const submit = (valid: z.output<Schema>) =>
    save((context) => markPicked(editsFor(context, valid), opened.day && valid.takenAt));

  return {
    form,
    submit,
    shownPoint,
    onPointChosen: (pointId: string) => showPoint(findPoint(pointId)),
    onChamberChosen(chamberId: string) {
      if (shownPoint?.chamberId === chamberId) return;
      form.setValue("pointId", unchosenPoint(log, chamberId));
      showPoint(undefined);
    },
  };
}
