import { categoryLabels, waterClassLabels } from "@restoration/core/records/labels";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { DateField } from "@/components/shared/DateField";
import type { JobFormState } from "./jobFormValues";

function gradeOptions(grade: string, meanings: Record<number, string>) {
  return Object.entries(meanings).map(([number, detail]) => ({
    value: Number(number),
    label: `${grade} ${number}`,
    detail,
  }));
}

const categories = gradeOptions("Category", categoryLabels);
const waterClasses = gradeOptions("Class", waterClassLabels);

export function LossFields({ form: { control } }: { form: JobFormState }) {
  return (
    <Card title="Loss">
      <DateField control={control} name="lossDate" label="Loss date" optional />
      <ChoiceField
        control={control}
        name="category"
        label="Loss category"
        optional
        variant="list"
        options={categories}
      />
      <ChoiceField
        control={control}
        name="waterClass"
        label="Water class"
        optional
        variant="list"
        options={waterClasses}
      />
    </Card>
  );
}
