import { zodResolver } from "@hookform/resolvers/zod";
import { changedFields } from "@restoration/core/records/changedFields";
import { formTitles } from "@restoration/core/records/signedForm";
import { wordingForm } from "@restoration/core/signing/forms";
import { starterAdvice, wordingOf, type WordingName } from "@restoration/core/signing/wording";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { TextField } from "@/components/shared/TextField";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import type { ScreenProps } from "@/navigation/routes";
import { changeCompany } from "@/services/company/companyEdits";

const fields: { name: WordingName; label: string; hint: string }[] = [
  {
    name: "authorizationWording",
    label: formTitles.authorization,
    hint: "The app adds the parties, the property and the date.",
  },
  {
    name: "certificateWording",
    label: formTitles.certificate,
    hint: "The app adds what is dry and what is not, so do not say it here.",
  },
  {
    name: "earlyRemovalWording",
    label: "Early removal",
    hint: "For a certificate when the customer has the equipment taken out early.",
  },
];

export function FormWordingScreen({ navigation }: ScreenProps<"FormWording">) {
  const company = useCompany();
  const saveEdits = useSaveEdits();
  const [defaultValues] = useState(
    () => Object.fromEntries(fields.map(({ name }) => [name, wordingOf(company, name)])) as Record<WordingName, string>,
  );
  const form = useForm({ resolver: zodResolver(wordingForm), defaultValues });
  async function save(wording: Record<WordingName, string>) {
    await saveEdits((context) => changeCompany(context, changedFields<typeof wording>(defaultValues, wording)));
    navigation.goBack();
  }

  return (
    <FormPage title="Form wording" form={form} onSubmit={save} onBack={navigation.goBack}>
      <Notice message={starterAdvice} />
      {fields.map((field) => (
        <Card key={field.name}>
          <TextField control={form.control} {...field} multiline numberOfLines={9} />
        </Card>
      ))}
      <AppText variant="detail" color="textSecondary">
        Forms that are already signed keep their words. Empty a box to go back to its starter text.
      </AppText>
    </FormPage>
  );
}
