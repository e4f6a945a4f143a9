// Adds reading points, one after another, or changes, retires or deletes one.
import { newRecord, pointForm } from "@restoration/core/drying/forms";
import { moistureQuantity } from "@restoration/core/input/typedNumber";
import { nameText } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import type { z } from "zod";
import { ChamberFields, shownChamber } from "@/components/readings/ChamberFields";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { JobScreen } from "@/components/readings/JobScreen";
import { MaterialFields, shownMaterial } from "@/components/readings/MaterialFields";
import { RetireCard } from "@/components/readings/RetireCard";
import { useAddedPoints } from "@/components/readings/useAddedPoints";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { NumberField } from "@/components/shared/NumberField";
import { TextField } from "@/components/shared/TextField";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import type { ScreenProps } from "@/navigation/routes";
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
  const added = useAddedPoints(log);
  const [isAdding, setIsAdding] = useState(false);
  // After the first of several points, no name means that there are no more.
  const schemaFor = (typed: z.input<Schema>) =>
    isAdding ? pointForm(typed).extend({ name: nameText }) : pointForm(typed);
  const { form, touched } = useTypedForm<z.input<Schema>, z.output<Schema>>(schemaFor, {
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
    if (point) await save((context) => changePoint(context, point, { name, material, dryGoal, dryStandard }));
    else if (valid.name) await added.addLast(valid);
    else await added.settled();
    // A point that could not be saved has put its name back.
    if (form.getValues("name").trim() && !valid.name) return false;
    return navigation.goBack();
  }

  // The next point is usually the same material in the same chamber, so only its name is cleared.
  const addAnother = form.handleSubmit(async (valid) => {
    form.setFocus("name");
    if (!valid.name) return;
    setIsAdding(true);
    form.reset({ ...form.getValues(), name: "" }, { keepFieldsRef: true });
    const chamberId = await added.addAnother(valid);
    const typed = form.getValues();
    if (!chamberId && !typed.name) form.setValue("name", valid.name, { shouldDirty: true });
    if (chamberId && typed.chamberId === newRecord && typed.chamberName.trim() === valid.chamberName) {
      form.reset({ ...typed, chamberId, chamberName: "", name: "" }, { keepFieldsRef: true });
      form.setValue("name", typed.name, { shouldDirty: true });
    }
  });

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
            hint={added.lastSaved && `${added.lastSaved} is saved. Name the next one, or go back.`}
            {...(isAdding && {
              enterKeyHint: "next",
              submitBehavior: "submit",
              onSubmitEditing: () => void addAnother(),
            })}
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
        <Notice tone="attention" message={added.problem} />
        {point ? (
          <>
            <RetireCard {...{ log, point, blockedReason }} />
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
            onPress={() => void addAnother()}
          />
        )}
      </FormPage>
    </FormProvider>
  );
}
