// Adds reading points, one after another, or changes, retires or deletes one.
import { newRecord, pointForm } from "@restoration/core/drying/forms";
import { pointLabel, roomOf, typedName } from "@restoration/core/drying/points";
import { moistureQuantity } from "@restoration/core/input/typedNumber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { FormProvider, useFormState, useWatch } from "react-hook-form";
import type { z } from "zod";
import { ChamberFields, shownChamber } from "@/components/readings/ChamberFields";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { JobScreen } from "@/components/readings/JobScreen";
import { MaterialFields, shownMaterial } from "@/components/readings/MaterialFields";
import { RetireCard } from "@/components/readings/RetireCard";
import { useAddedPoints } from "@/components/readings/useAddedPoints";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { RoomField } from "@/components/rooms/RoomField";
import { WalkOrderCard } from "@/components/rooms/WalkOrderCard";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { NumberField } from "@/components/shared/NumberField";
import { questionsOnSave } from "@/components/shared/questionsOnSave";
import { TextField } from "@/components/shared/TextField";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import type { ScreenProps } from "@/navigation/routes";
import { changePoint, deletePoint } from "@/services/drying/pointEdits";

type Schema = ReturnType<typeof pointForm>;
type Valid = z.output<Schema>;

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
  const confirm = useConfirm();
  /** The point before this one, in a run of them. */
  const [previous, setPrevious] = useState<Valid>();
  // Not state: the next Return can come before the next render.
  const [agreedChambers] = useState(() => new Set<string>());
  const { form, touched } = useTypedForm<z.input<Schema>, Valid>(pointForm, {
    ...shownChamber(log, point?.chamberId ?? params.chamberId),
    ...shownMaterial(point, useCompany().moistureScale),
    roomId: point ? (roomOf(log, point)?.id ?? null) : (params.roomId ?? null),
    name: point ? typedName(point) : "",
  });
  const { control } = form;
  const [scale, chosenChamberId] = useWatch({ control, name: ["scale", "chamberId"] });
  const { isDirty } = useFormState({ control });
  const isRunOver = previous !== undefined && !isDirty;
  const disabled = blockedReason !== null;

  /** The spot that was tapped is for one point, in that room. */
  const pinned = (valid: Valid) => ({
    ...valid,
    pin: (!previous && valid.roomId === params.roomId && params.pin) || null,
  });

  async function submit(valid: Valid) {
    const { chamberName: _chamberName, scale: _scale, ...wanted } = touched(valid);
    if (point) await save((context) => changePoint(context, point, wanted));
    else if (valid.name || !isRunOver) await added.addLast(pinned(valid));
    else if (!(await added.settled())) return false;
    return navigation.goBack();
  }

  // The next point is usually the same material in the same room, so only its name is cleared.
  async function addAnother(valid: Valid) {
    // The chamber that the point before is making is no second one.
    if (valid.chamberId === newRecord && !agreedChambers.has(valid.chamberName)) {
      for (const question of questionsOnSave(control)) if (!(await confirm(question))) return;
      agreedChambers.add(valid.chamberName);
    }
    if (valid.name) form.setFocus("name");
    // After a named point, one with nothing typed is a second tap.
    if (!valid.name && previous?.name && isRunOver) return;
    setPrevious(valid);
    form.reset({ ...form.getValues(), name: "" }, { keepFieldsRef: true });
    const chamberId = await added.addAnother(pinned(valid));
    const typed = form.getValues();
    if (!chamberId && !typed.name) {
      form.setValue("name", valid.name, { shouldDirty: true });
      setPrevious(previous);
    }
    if (chamberId && typed.chamberId === newRecord && typed.chamberName.trim() === valid.chamberName) {
      // The next name is being typed, and writing it back could drop a key.
      const defaults = { ...form.formState.defaultValues, chamberId, chamberName: "" };
      form.reset(defaults, { keepValues: true, keepDirty: true });
      form.setValue("chamberId", chamberId);
      form.setValue("chamberName", "");
    }
  }
  const onAddAnother = () => void form.handleSubmit(addAnother)();

  return (
    <FormProvider {...form}>
      <FormPage
        {...{ form, blockedReason }}
        title={point ? "Edit point" : "Add point"}
        subtitle={point ? pointLabel(log, point) : log.job.clientName}
        onBack={navigation.goBack}
        onSubmit={submit}
        submitLabel={isRunOver ? "Done" : "Save point"}
      >
        <Card>
          {(!point || log.chambers.length > 1) && (
            <ChamberFields
              log={log}
              canAdd={!point}
              onChosen={(id) => id !== chosenChamberId && form.setValue("roomId", null)}
            />
          )}
          <RoomField {...{ control, log }} name="roomId" chamberId={chosenChamberId} />
          <TextField
            control={control}
            name="name"
            label="Point name"
            placeholder="North wall, under the window"
            hint={added.lastSaved && `${added.lastSaved.title} is saved. Add the next one, or tap Done.`}
            optional
            {...(previous && {
              enterKeyHint: "next",
              submitBehavior: "submit",
              // A browser knows only this one, and without it drops the keys typed just after Return.
              blurOnSubmit: false,
              onSubmitEditing: () => form.getValues("name").trim() && onAddAnother(),
            })}
          />
          <MaterialFields log={log} isNewPoint={!point} />
          <NumberField
            control={control}
            name="dryStandard"
            label="Dry standard"
            hint="What the same material reads where it never got wet."
            quantity={moistureQuantity(scale)}
            optional
          />
          <TextField control={control} name="meter" label="Meter" placeholder="Make, model or serial number" optional />
        </Card>
        <Notice tone="attention" message={added.problem} />
        {point ? (
          <>
            <WalkOrderCard {...{ log, point, disabled }} />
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
          <Button label="Save and add another" variant="secondary" disabled={disabled} onPress={onAddAnother} />
        )}
      </FormPage>
    </FormProvider>
  );
}
