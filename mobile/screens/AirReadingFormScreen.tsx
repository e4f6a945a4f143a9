// Adds or corrects a reading of the air, which needs no moisture point.
import { airReadingForm } from "@restoration/core/drying/forms";
import { dehumidifiersOf } from "@restoration/core/drying/outlets";
import { airPlace } from "@restoration/core/records/airReading";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { airPlaceLabels } from "@restoration/core/records/labels";
import { FormProvider, useWatch } from "react-hook-form";
import type { z } from "zod";
import { AirFields, shownAir } from "@/components/readings/AirFields";
import { optionsOf } from "@/components/readings/ChamberFields";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { JobScreen } from "@/components/readings/JobScreen";
import { TimeField } from "@/components/shared/TimeField";
import { ReadingAirForm } from "@/components/readings/ReadingAirForm";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormPage } from "@/components/shared/FormPage";
import { useCompany } from "@/hooks/useCompany";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import type { ScreenProps } from "@/navigation/routes";
import { addAirReading, correctAirReading, deleteAirReading } from "@/services/drying/readingEdits";

type Schema = ReturnType<typeof airReadingForm>;

const placeOptions = airPlace.options.map((place) => ({ value: place, label: airPlaceLabels[place] }));
const isInChamber = (place: string) => place === "chamber" || place === "outlet";

export function AirReadingFormScreen(props: ScreenProps<"AirReadingForm">) {
  const { jobId, readingId } = props.route.params;
  return (
    <JobScreen jobId={jobId} title="Air reading">
      {(log) => (readingId ? <ReadingAirForm {...{ log, readingId }} /> : <AirReadingForm log={log} {...props} />)}
    </JobScreen>
  );
}

function AirReadingForm({ log, navigation, route }: ScreenProps<"AirReadingForm"> & { log: JobLog }) {
  const { record: reading, blockedReason } = useEditedRecord(log, log.airReadings, route.params.airReadingId);
  const save = useSaveEdits(log);
  const now = useNow();
  const { form, touched, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (typed, time) => airReadingForm(typed, time, reading?.takenAt),
    {
      ...shownAir(reading, useCompany().tempUnit),
      place: reading?.place ?? "chamber",
      chamberId: reading ? reading.chamberId : (log.chambers[0]?.id ?? null),
      unitId: reading?.unitId ?? null,
      takenAt: reading?.takenAt ?? toInstant(now),
    },
  );
  const { control } = form;
  const [chosenPlace, chosenChamberId] = useWatch({ control, name: ["place", "chamberId"] });
  const units = dehumidifiersOf(log).filter(
    ({ placements }) => chosenPlace === "outlet" && placements.some(({ chamberId }) => chamberId === chosenChamberId),
  );

  async function submit(valid: z.output<Schema>) {
    const { tempUnit, ...edited } = touched(valid);
    const { place, tempC, rhPct } = valid;
    const chamberId = isInChamber(place) ? valid.chamberId : null;
    const unitId = units.find(({ id }) => id === valid.unitId)?.id ?? null;
    const isMoved = ["place", "chamberId", "unitId"].some((name) => name in edited);
    await save((context) =>
      markPicked(
        reading
          ? correctAirReading(context, reading, isMoved ? { ...edited, chamberId, unitId } : edited)
          : addAirReading(context, {
              place,
              chamberId,
              unitId,
              tempC,
              rhPct,
              takenAt: edited.takenAt ?? toInstant(context.now),
            }),
      ),
    );
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormPage
        {...{ form, blockedReason }}
        title={reading ? "Correct air reading" : "Add air reading"}
        subtitle={log.job.clientName}
        onBack={navigation.goBack}
        onSubmit={submit}
        submitLabel="Save air reading"
      >
        <Card>
          <ChoiceField control={control} name="place" label="Where" variant="chips" options={placeOptions} />
          {isInChamber(chosenPlace) && log.chambers.length > 0 && (
            <ChoiceField
              control={control}
              name="chamberId"
              label="Chamber"
              variant="chips"
              options={[...optionsOf(log.chambers), { value: null, label: "None" }]}
            />
          )}
          {units.length > 1 && (
            <ChoiceField
              control={control}
              name="unitId"
              label="Dehumidifier"
              variant="chips"
              options={optionsOf(units)}
            />
          )}
        </Card>
        <Card>
          <AirFields saved={reading} />
          <TimeField control={control} name="takenAt" label="Taken" job={log.job} />
        </Card>
        {reading && (
          <DeleteButton
            form={form}
            log={log}
            what="air reading"
            id={reading.id}
            message="Its figures will be noted in Activity and in the report."
            disabled={blockedReason !== null}
            build={(context) => deleteAirReading(context, reading)}
          />
        )}
      </FormPage>
    </FormProvider>
  );
}
