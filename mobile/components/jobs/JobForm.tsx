import { zodResolver } from "@hookform/resolvers/zod";
import { changedFields } from "@restoration/core/records/changedFields";
import type { Job } from "@restoration/core/records/job";
import { useMemo, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormPage } from "@/components/shared/FormPage";
import { TextField } from "@/components/shared/TextField";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { JobDetails } from "@/services/jobs/jobEdits";
import { ClaimFields } from "./ClaimFields";
import { jobFormSchema, jobFormValues } from "./jobFormValues";
import { intervalOptions, statusOptions } from "./jobLooks";
import { LossFields } from "./LossFields";
import { PositionField } from "./PositionField";
import { ResponseFields } from "./ResponseFields";
import { TimeZoneField } from "./TimeZoneField";

interface Props {
  /** Left out for a new job. Fields that have not been touched follow it as it syncs. */
  job?: Job;
  onSave: (details: JobDetails, startedFrom: Partial<JobDetails>) => Promise<unknown>;
  onBack: () => void;
  blockedReason?: string | null;
  banner?: ReactNode;
  atClaim?: boolean;
}

export function JobForm({ job, onSave, onBack, blockedReason, banner, atClaim }: Props) {
  const { clock } = useWorkspace();
  const values = useMemo(() => jobFormValues(job), [job]);
  const form = useForm({
    resolver: zodResolver(jobFormSchema(job, () => clock.now())),
    defaultValues: values,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const { control, formState } = form;
  // A field that has not been typed in follows the colleague's text; one that has remembers what it began with.
  const [startedFrom, setStartedFrom] = useState(values);
  const followed = Object.entries(changedFields(startedFrom, values)).filter(
    ([name]) => !formState.dirtyFields[name as keyof JobDetails],
  );
  if (followed.length > 0) setStartedFrom({ ...startedFrom, ...Object.fromEntries(followed) });
  const thenTo = (name: keyof JobDetails) =>
    ({ enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: () => form.setFocus(name) }) as const;

  return (
    <FormPage
      title={job ? "Edit job" : "New job"}
      submitLabel="Save job"
      onSubmit={(details) => onSave(details, startedFrom)}
      {...{ form, onBack, blockedReason, banner }}
    >
      <Card title="Client and site">
        <TextField
          control={control}
          name="clientName"
          label="Client name"
          {...thenTo("clientContact")}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="clientContact"
          label="Client contact"
          {...thenTo("address")}
          optional
          placeholder="Phone or e-mail"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="address" label="Site address" autoCapitalize="words" autoCorrect={false} />
        <PositionField form={form} />
        <TimeZoneField form={form} />
      </Card>
      <LossFields form={form} />
      <Card title="Work">
        <ChoiceField control={control} name="status" label="Status" options={statusOptions} />
        <ChoiceField
          control={control}
          name="visitIntervalDays"
          label="Visits"
          variant="chips"
          options={intervalOptions(values.visitIntervalDays)}
        />
        <ResponseFields form={form} job={job} />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          optional
          multiline
          hint={
            startedFrom.notes === values.notes
              ? "Printed in the report. Put anything internal in a note under Activity."
              : "A colleague has just changed the notes. If you save, theirs are kept in Activity."
          }
        />
      </Card>
      <ClaimFields form={form} startOpen={job !== undefined} autoFocus={atClaim} />
    </FormPage>
  );
}
