// Adds reading points, one after another, or changes, retires or deletes one.
import { pointForm } from "@restoration/core/drying/forms";
import { moistureQuantity } from "@restoration/core/input/typedNumber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import type { z } from "zod";
import { ChamberFields, shownChamber } from "@/components/readings/ChamberFields";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { JobScreen } from "@/components/readings/JobScreen";
import { MaterialFields, shownMaterial } from "@/components/readings/MaterialFields";
import { RetireCard } from "@/components/readings/RetireCard";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { NumberField } from "@/components/shared/NumberField";
import { TextField } from "@/components/shared/TextField";
import { useAction } from "@/hooks/useAction";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import type { ScreenProps } from "@/navigation/routes";
import { addPlacedPoint } from "@/services/drying/formEdits";
import { changePoint, deletePoint } from "@/services/drying/pointEdits";
import { chamberNameIn } from "@/services/editContext";

type Schema = ReturnType<typeof pointForm>;

export function PointFormScreen(props: ScreenProps<"PointForm">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title="Point">
      {(log) => <PointForm log={log} {...props} />}
    </JobScreen>
  );
}

function PointForm({ log, navigation, route: { params } }: ScreenProps<"PointForm"> & { log: JobLog }) {
  const { record: point, blockedReason } = useEditedRecord(log, log.points, params.pointId);
  const save = useSaveEdits(log);
  const [added, setAdded] = useState<string>();
  const { form, touched } = useTypedForm<z.input<Schema>, z.output<Schema>>(pointForm, {
    ...shownChamber(log, point?.chamberId ?? params.chamberId),
    ...shownMaterial(point, useCompany().moistureScale),
    name: point?.name ?? "",
    dryStandard: String(point?.dryStandard ?? ""),
  });
  const { control } = form;
  const scale = useWatch({ control, name: "scale" });
  const disabled = blockedReason !== null;

  async function submit(valid: z.output<Schema>) {
    const { name, material, dryGoal, dryStandard } = touched(valid);
    await save((context) =>
      point
        ? changePoint(context, point, { name, material, dryGoal, dryStandard })
        : addPlacedPoint(context, valid).edits,
    );
    navigation.goBack();
  }

  // The next point is usually the same material in the same chamber, so only its name is cleared.
  const addAnother = useAction(
    form.handleSubmit(async (valid) => {
      let { chamberId } = valid;
      await save((context) => {
        const placed = addPlacedPoint(context, valid);
        chamberId = placed.point.chamberId;
        return placed.edits;
      });
      setAdded(valid.name);
      form.reset({ ...form.getValues(), chamberId, chamberName: "", name: "" }, { keepFieldsRef: true });
      form.setFocus("name");
    }),
  );

  return (
    <FormProvider {...form}>
      <FormPage
        {...{ form, blockedReason }}
        title={point ? "Edit point" : "Add point"}
        subtitle={point ? chamberNameIn(log, point.chamberId) : log.job.clientName}
        onBack={navigation.goBack}
        onSubmit={submit}
        submitLabel="Save point"
      >
        <Card>
          {!point && <ChamberFields log={log} />}
          <TextField
            control={control}
            name="name"
            label="Point name"
            placeholder="North wall, under the window"
            hint={added && `${added} is saved. Name the next one, or go back.`}
            {...(added && { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: () => addAnother.run() })}
          />
          <MaterialFields isNewPoint={!point} />
          <NumberField
            control={control}
            name="dryStandard"
            label="Dry standard"
            hint="What the same material reads where it never got wet."
            quantity={moistureQuantity(scale)}
            optional
          />
        </Card>
        <Notice tone="attention" message={addAnother.error} />
        {point ? (
          <>
            <RetireCard {...{ log, point, disabled }} />
            <DeleteButton
              form={form}
              {...{ log, disabled }}
              what="point"
              id={point.id}
              message="To keep its history, retire it instead."
              build={(context) => deletePoint(context, point)}
            />
          </>
        ) : (
          <Button
            label="Save and add another"
            variant="secondary"
            disabled={disabled}
            busy={addAnother.busy}
            onPress={addAnother.run}
          />
        )}
      </FormPage>
    </FormProvider>
  );
}
