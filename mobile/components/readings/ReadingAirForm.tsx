// Corrects or deletes the air that was entered with moisture readings, and leaves their moisture values alone.
import { useNavigation } from "@react-navigation/native";
import { readingAirForm } from "@restoration/core/drying/forms";
import type { JobLog } from "@restoration/core/records/jobLog";
import { FormProvider } from "react-hook-form";
import type { z } from "zod";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { correctReadingAir } from "@/services/drying/readingEdits";
import { AirFields, shownAir } from "./AirFields";
import { DeleteButton } from "./DeleteButton";
import { useEditedRecord } from "./useEditedRecord";

type Schema = ReturnType<typeof readingAirForm>;

export function ReadingAirForm({ log, readingId }: { log: JobLog; readingId: string }) {
  const navigation = useNavigation();
  const { record: reading, blockedReason } = useEditedRecord(log, log.readings, readingId);
  const save = useSaveEdits(log);
  const { form, touched } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    readingAirForm,
    shownAir(reading, useCompany().tempUnit),
  );

  async function submit(valid: z.output<Schema>) {
    const { tempC, rhPct } = touched(valid);
    if (reading) await save((context) => correctReadingAir(context, reading, { tempC, rhPct }));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormPage
        {...{ form, blockedReason }}
        title="Correct air reading"
        subtitle="Entered with a moisture reading"
        onBack={navigation.goBack}
        onSubmit={submit}
        submitLabel="Save air reading"
      >
        <Card>
          <AirFields optional saved={reading} />
        </Card>
        {reading && (
          <DeleteButton
            {...{ form, log }}
            what="air reading"
            id={reading.id}
            message="The moisture value stays. The air's figures will be noted in Activity and in the report."
            disabled={blockedReason !== null}
            build={(context) => correctReadingAir(context, reading, { tempC: null, rhPct: null })}
          />
        )}
      </FormPage>
    </FormProvider>
  );
}
