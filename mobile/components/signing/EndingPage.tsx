import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { formatDryCount } from "@restoration/core/drying/dryStatus";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { looseEnds, type Ending } from "@restoration/core/signing/findings";
import { endingForm } from "@restoration/core/signing/forms";
import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { TextField } from "@/components/shared/TextField";

const endings = [
  { value: false, label: "Our work is finished", detail: "The certificate lists what is not dry, with your reason." },
  {
    value: true,
    label: "The customer wants the equipment out early",
    detail: "The certificate says so, in the early-removal wording.",
  },
];

/** For the technician, before a certificate that cannot say that all is dry and the equipment out. */
export function EndingPage({ log, onDone }: { log: JobLog; onDone: (ending: Ending) => void }) {
  const navigation = useNavigation();
  const { count, isDone, notDry, running } = useMemo(() => looseEnds(log), [log]);
  const form = useForm({
    resolver: zodResolver(endingForm(notDry)),
    defaultValues: { earlyRemoval: false, reason: "" },
  });
  const { control } = form;
  const isEarly = useWatch({ control, name: "earlyRemoval" });

  return (
    <FormPage
      title="Before signing"
      submitLabel="Show the customer"
      form={form}
      onSubmit={async (ending) => onDone({ ...ending, earlyRemoval: ending.earlyRemoval && !isDone })}
      onBack={navigation.goBack}
    >
      {running > 0 && (
        <Notice
          tone="attention"
          message={`${countOf(running, "unit is", "units are")} still running, and the certificate will say so. If the equipment is out, go back and take it out under Chambers first.`}
        />
      )}
      {!isDone && (
        <Card title={count.total > 0 ? formatDryCount(count) : "No points were read"}>
          <AppText>The certificate will not say that the property is dry.</AppText>
          <ChoiceField
            control={control}
            name="earlyRemoval"
            label="Why it ends here"
            variant="list"
            options={endings}
            onChosen={() => form.clearErrors()}
          />
          <TextField
            control={control}
            name="reason"
            label="Reason"
            hint="The customer reads this on the certificate."
            optional={isEarly || notDry === 0}
            multiline
          />
        </Card>
      )}
    </FormPage>
  );
}
