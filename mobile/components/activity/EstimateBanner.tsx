// Asks about times that the server could only guess, until someone answers.
import { openEstimates, type Estimate } from "@restoration/core/drying/estimatedTimes";
import { pastTime } from "@restoration/core/drying/forms";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useMemo, useState } from "react";
import { z } from "zod";
import { AppText } from "@/components/shared/AppText";
import { FormSheet } from "@/components/shared/FormSheet";
import { Notice } from "@/components/shared/Notice";
import { TimeField } from "@/components/shared/TimeField";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useMemberName } from "@/hooks/useMembers";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { settleEstimate } from "@/services/jobs/settleEstimate";

const estimateForm = ({ first, last }: Estimate, now: number) =>
  z.object({
    firstAt: pastTime(now, first).refine(
      (time) => time === first || Date.parse(time) + Date.parse(last) - Date.parse(first) <= now,
      "That would put the last of them in the future",
    ),
  });
type Schema = ReturnType<typeof estimateForm>;

function EstimateSheet({ log, estimate, onClose }: { log: JobLog; estimate: Estimate; onClose: () => void }) {
  const save = useSaveEdits(log);
  const nameOf = useMemberName();
  const { lockReason } = useJobAccess(log.job);
  const { form } = useTypedForm<z.input<Schema>, z.output<Schema>>((_typed, now) => estimateForm(estimate, now), {
    firstAt: estimate.first,
  });
  return (
    <FormSheet
      {...{ form, onClose }}
      title="Check these times"
      submitLabel="Confirm times"
      blockedReason={lockReason}
      onSubmit={({ firstAt }) => save((context) => settleEstimate(context, estimate, firstAt))}
    >
      <AppText>
        The clock of the phone used by {nameOf(estimate.entry.userId)} was wrong while it had no signal. Until these
        times are confirmed, the report calls them estimated.
      </AppText>
      <AppText variant="strong">{`${estimate.work}\n${estimate.span}`}</AppText>
      <TimeField control={form.control} name="firstAt" label="The first was at" job={log.job} />
      <AppText variant="detail" color="textSecondary">
        If you change it, the others move with it and stay as far apart.
      </AppText>
    </FormSheet>
  );
}

export function EstimateBanner({ log }: { log: JobLog }) {
  const [estimate] = useMemo(() => openEstimates(log), [log]);
  const [checkedId, setCheckedId] = useState<string>();
  if (!estimate) return null;
  const { id } = estimate.entry;
  return (
    <>
      <Notice
        strip
        tone="attention"
        message="A phone's clock was wrong. Some times are estimated."
        action={{ label: "Check times", onPress: () => setCheckedId(id) }}
      />
      {checkedId === id && <EstimateSheet {...{ log, estimate }} onClose={() => setCheckedId(undefined)} />}
    </>
  );
}
