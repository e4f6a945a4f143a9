// Changes how one job counts its equipment days.
import { dayRuleLabels, equipmentDayRule } from "@restoration/core/records/equipmentRules";
import type { JobLog } from "@restoration/core/records/jobLog";
import { z } from "zod";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { setDayRule } from "@/services/drying/placementCorrections";

const exampleDays = { periods: 3, exact: 2.75, dates: 4 };

export const dayRuleOptions = equipmentDayRule.options.map((rule) => ({
  value: rule,
  label: dayRuleLabels[rule],
  detail: `Monday 4 PM to Thursday 10 AM is ${exampleDays[rule]} days`,
}));

const schema = z.object({ rule: equipmentDayRule });

export function DayRuleSheet({ log, onClose }: { log: JobLog; onClose: () => void }) {
  const { lockReason } = useJobAccess(log.job);
  const save = useSaveEdits(log);
  const { form } = useTypedForm(() => schema, { rule: log.job.equipmentDayRule });
  return (
    <FormSheet
      {...{ form, onClose }}
      title="Equipment days"
      blockedReason={lockReason}
      onSubmit={({ rule }) => save((context) => setDayRule(context, rule))}
    >
      <ChoiceField control={form.control} name="rule" label="This job counts" variant="list" options={dayRuleOptions} />
    </FormSheet>
  );
}
