// Adds reading points, one after another, or changes, retires or deletes one.
import { pointForm } from "@restoration/core/drying/forms";
import { pointLabel, roomOf, typedName } from "@restoration/core/drying/points";
import { moistureQuantity } from "@restoration/core/input/typedNumber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { FormProvider, useWatch } from "react-hook-form";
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
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { NumberField } from "@/components/shared/NumberField";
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
  const { form, touched } = useTypedForm<z.input<Schema>, Valid>(pointForm, {
    ...shownChamber(log, point?.chamberId ?? params.chamberId),
    ...shownMaterial(point, useCompany().moistureScale),
    roomId: point ? (roomOf(log, point)?.id ?? null) : (params.roomId ?? null),
    name: point ? typedName(point) : "",
  });
  const { control } = form;
  const added = useAddedPoints(log, form, params);
  const [scale, chosenChamberId] = useWatch({ control, name: ["scale", "chamberId"] });
  const disabled = blockedReason !== null;

  async function submit(valid: Valid) {
    const { chamberName: _chamberName, scale: _scale, ...wanted } = touched(valid);
    if (point) await save((context) => changePoint(context, point, wanted));
    else if (!(await added.finish(valid))) return false;
    return navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormPage
        {...{ form, blockedReason }}
        title={point ? "Edit point" : "Add point"}
        subtitle={point ? pointLabel(log, point) : log.job.clientName}
        onBack={navigation.goBack}
        onSubmit={submit}
        submitLabel={added.isRunOver ? "Done" : "Save point"}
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
            {...(added.isInRun && {
              enterKeyHint: "next",
              submitBehavior: "submit",
              // A browser knows only this one, and without it drops the keys typed just after Return.
              blurOnSubmit: false,
              onSubmitEditing: () => form.getValues("name").trim() && added.addAnother(),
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
          <Button label="Save and add another" variant="secondary" disabled={disabled} onPress={added.addAnother} />
        )}
      </FormPage>
    </FormProvider>
  );
}
