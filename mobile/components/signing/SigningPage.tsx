import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { dayOf } from "@restoration/core/drying/calendar";
import type { JobLog } from "@restoration/core/records/jobLog";
import { memberOf } from "@restoration/core/records/labels";
import { formContent } from "@restoration/core/records/signedForm";
import type { Draft } from "@restoration/core/signing/drafts";
import { signingForm } from "@restoration/core/signing/forms";
import { useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { TextField } from "@/components/shared/TextField";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useMembers } from "@/hooks/useMembers";
import { useWorkspace } from "@/hooks/useWorkspace";
import { FormText } from "./FormText";
import { SignatureField } from "./SignatureField";
import { useSigning } from "./useSigning";

const tooLong = "This job has too many points for one form. Photograph a paper form instead.";

/** What the customer is handed. Only `draft` is shown and saved, however the log changes meanwhile. */
export function SigningPage({ log, draft }: { log: JobLog; draft: Draft }) {
  const navigation = useNavigation();
  const { identity, clock } = useWorkspace();
  const { lockReason } = useJobAccess(log.job);
  const sign = useSigning(log);
  const [day] = useState(() => dayOf(clock.now(), log.job.timeZone));
  const fits = useMemo(() => formContent.safeParse(draft.content).success, [draft]);
  const hasTechnician = draft.type === "certificate";
  const ownName = memberOf(useMembers(), identity.userId)?.name ?? "";
  const form = useForm({
    resolver: zodResolver(signingForm(draft.type)),
    reValidateMode: "onBlur",
    defaultValues: {
      customerName: log.job.clientName,
      customerStrokes: "",
      technicianName: hasTechnician ? ownName : "",
      technicianStrokes: "",
    },
  });
  const { control } = form;

  return (
    <FormPage
      title="Read and sign"
      submitLabel="Agree and sign"
      form={form}
      blockedReason={lockReason ?? (fits ? null : tooLong)}
      onSubmit={(signatures) => sign({ ...draft, ...signatures })}
      onBack={navigation.goBack}
    >
      <FormText form={draft} day={day} />
      <Card title="Customer">
        <TextField control={control} name="customerName" label="Name of the person signing" autoCapitalize="words" />
        <SignatureField control={control} name="customerStrokes" label="Customer's signature" />
      </Card>
      {hasTechnician && (
        <Card title="Technician">
          <TextField control={control} name="technicianName" label="Technician's name" autoCapitalize="words" />
          <SignatureField control={control} name="technicianStrokes" label="Technician's signature" />
        </Card>
      )}
    </FormPage>
  );
}
