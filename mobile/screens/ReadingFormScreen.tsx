// Adds one moisture reading, at a new point if need be, or corrects one.
import { formatShortDateTime } from "@restoration/core/drying/calendar";
import { newRecord } from "@restoration/core/drying/forms";
import { pointName, pointsInOrder } from "@restoration/core/drying/points";
import { formatMoisture } from "@restoration/core/drying/units";
import type { JobLog } from "@restoration/core/records/jobLog";
import { FormProvider, useWatch } from "react-hook-form";
import { AirFields } from "@/components/readings/AirFields";
import { ChamberFields } from "@/components/readings/ChamberFields";
import { DeleteButton } from "@/components/readings/DeleteButton";
import { JobScreen } from "@/components/readings/JobScreen";
import { MaterialFields } from "@/components/readings/MaterialFields";
import { MoistureField } from "@/components/readings/MoistureField";
import { TimeField } from "@/components/shared/TimeField";
import { useEditedRecord } from "@/components/readings/useEditedRecord";
import { useReadingForm } from "@/components/readings/useReadingForm";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormPage } from "@/components/shared/FormPage";
import { TextField } from "@/components/shared/TextField";
import type { ScreenProps } from "@/navigation/routes";
import { pointTitle } from "@/services/drying/pointEdits";
import { deleteReading } from "@/services/drying/readingEdits";

export function ReadingFormScreen(props: ScreenProps<"ReadingForm">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title="Reading">
      {(log) => <ReadingForm log={log} {...props} />}
    </JobScreen>
  );
}

function ReadingForm({ log, navigation, route: { params } }: ScreenProps<"ReadingForm"> & { log: JobLog }) {
  const { record: reading, blockedReason } = useEditedRecord(log, log.readings, params.readingId);
  const { form, submit, shownPoint, onChamberChosen, onPointChosen } = useReadingForm(log, reading, params);
  const { control } = form;
  const [chamberId, pointId] = useWatch({ control, name: ["chamberId", "pointId"] });
  const points = pointsInOrder(log).filter(
    (point) => point.chamberId === chamberId && (point.retiredAt === null || point.id === pointId),
  );
  const last = reading ? undefined : log.readings.findLast((earlier) => earlier.pointId === pointId);
  const hint =
    last &&
    shownPoint &&
    `Last: ${formatMoisture(last.value, shownPoint.scale)}, ${formatShortDateTime(last.takenAt, log.job)}`;

  return (
    <FormProvider {...form}>
      <FormPage
        {...{ form, blockedReason }}
        title={reading ? "Correct reading" : "Add reading"}
        subtitle={reading && shownPoint ? pointTitle(log, shownPoint) : log.job.clientName}
        onBack={navigation.goBack}
        onSubmit={(valid) => submit(valid).then(() => navigation.goBack())}
        submitLabel="Save reading"
      >
        {!reading && (
          <Card>
            <ChamberFields log={log} onChosen={onChamberChosen} />
            {(points.length > 0 || pointId !== newRecord) && (
              <ChoiceField
                control={control}
                name="pointId"
                label="Point"
                variant="chips"
                options={[
                  ...points.map((point) => ({ value: point.id, label: pointName(log, point) })),
                  { value: newRecord, label: "New point" },
                ]}
                onChosen={onPointChosen}
              />
            )}
            {pointId === newRecord && (
              <TextField
                control={control}
                name="name"
                label="Point name"
                placeholder="North wall, under the window"
                optional
              />
            )}
          </Card>
        )}
        <Card>
          <MoistureField hint={hint} />
          {/* Choosing a point fills these in, over whatever was typed. */}
          {pointId !== "" && <MaterialFields log={log} isNewPoint={pointId === newRecord} />}
        </Card>
        <Card>
          <AirFields optional saved={reading} />
        </Card>
        <Card>
          <TimeField control={control} name="takenAt" label="Taken" job={log.job} />
        </Card>
        {reading && shownPoint && (
          <DeleteButton
            form={form}
            log={log}
            what="reading"
            id={reading.id}
            message="Its value will be noted in Activity and in the report."
            disabled={blockedReason !== null}
            build={(context) => deleteReading(context, shownPoint, reading)}
          />
        )}
      </FormPage>
    </FormProvider>
  );
}
