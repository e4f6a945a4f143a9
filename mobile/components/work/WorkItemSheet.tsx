import { workCategory, workCategoryLabels, workItemEntity, workUnit } from "@restoration/core/records/workItem";
import type { ListedItem } from "@restoration/core/work/workItems";
import { shownUnit, workUnitLabels } from "@restoration/core/work/workUnits";
import type { z } from "zod";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";
import { useCompany, useCompanyRecords } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { saveWorkItem } from "@/services/work/workEdits";

type Values = z.output<typeof workItemEntity.fields>;

const blank: Values = { name: "", category: "other", unit: "area", code: "", hidden: false };
const categoryOptions = workCategory.options.map((value) => ({ value, label: workCategoryLabels[value] }));
const listingOptions = [
  { value: false, label: "Shown" },
  { value: true, label: "Hidden" },
];

export function WorkItemSheet({ item, onClose }: { item: ListedItem | undefined; onClose: () => void }) {
  const { lengthUnit } = useCompany();
  const stored = useCompanyRecords("workItem").find(({ id }) => id === item?.id);
  const save = useSaveEdits();
  const { form, touched } = useTypedForm<Values, Values>(() => workItemEntity.fields, item ?? blank);
  const { control } = form;
  const unitOptions = workUnit.options.map((value) => ({
    value,
    label: `${workUnitLabels[value]} (${shownUnit(value, lengthUnit).symbol})`,
  }));

  return (
    <FormSheet
      title={item ? "Edit item" : "Add item"}
      submitLabel="Save item"
      form={form}
      onClose={onClose}
      onSubmit={(valid) =>
        save(({ newId }) => saveWorkItem(item?.id ?? newId(), stored, stored ? touched(valid) : valid))
      }
    >
      <TextField control={control} name="name" label="Name" />
      <TextField
        optional
        control={control}
        name="code"
        label="Estimating code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField control={control} name="unit" label="Measured in" variant="chips" options={unitOptions} />
      <ChoiceField control={control} name="category" label="Kind of work" variant="chips" options={categoryOptions} />
      {item && <ChoiceField control={control} name="hidden" label="When logging work" options={listingOptions} />}
    </FormSheet>
  );
}
