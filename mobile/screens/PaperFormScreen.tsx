import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import { formTitles } from "@restoration/core/records/signedForm";
import { paperDraft } from "@restoration/core/signing/drafts";
import { paperForm } from "@restoration/core/signing/forms";
import { useState } from "react";
import type { z } from "zod";
import { JobScreen } from "@/components/readings/JobScreen";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { PagesField } from "@/components/signing/PagesField";
import { useSigning } from "@/components/signing/useSigning";
import { useCompany } from "@/hooks/useCompany";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useTypedForm } from "@/hooks/useTypedForm";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";

type Paper = ReturnType<typeof paperForm>;

export function PaperFormScreen(props: ScreenProps<"PaperForm">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title="Paper form">
      {(log) => <PaperForm log={log} {...props} />}
    </JobScreen>
  );
}

function PaperForm({ log, navigation, route }: ScreenProps<"PaperForm"> & { log: JobLog }) {
  const { type } = route.params;
  const { job } = log;
  const company = useCompany();
  const { clock } = useWorkspace();
  const { lockReason } = useJobAccess(job);
  const sign = useSigning(log);
  const [shown] = useState(() => ({ photoIds: [], customerName: job.clientName, signedAt: toInstant(clock.now()) }));
  const { form, markPicked } = useTypedForm<z.input<Paper>, z.output<Paper>>((_typed, now) => paperForm(now), shown);
  const { control } = form;

  return (
    <FormPage
      title="Paper form"
      subtitle={formTitles[type]}
      submitLabel="Save form"
      form={form}
      blockedReason={lockReason}
      onSubmit={(paper) => sign({ ...paperDraft(log, company, type), ...paper }, markPicked)}
      onBack={navigation.goBack}
    >
      <Card>
        <PagesField control={control} name="photoIds" label="Pages" log={log} />
      </Card>
      <Card>
        <TextField control={control} name="customerName" label="Signed by" autoCapitalize="words" />
        <TimeField control={control} name="signedAt" label="Signed" job={job} />
      </Card>
    </FormPage>
  );
}
