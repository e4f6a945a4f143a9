// Records that a point's material was torn out, when and why, or takes that back.
import { formatDateTime } from "@restoration/core/drying/calendar";
import { removalForm } from "@restoration/core/drying/forms";
import { toInstant } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import type { z } from "zod";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { LeaveGuard } from "@/components/shared/LeaveGuard";
import { Notice } from "@/components/shared/Notice";
import { TextField } from "@/components/shared/TextField";
import { TimeField } from "@/components/shared/TimeField";
import { useFormFooter } from "@/components/shared/useFormFooter";
import { TearOutOffer } from "@/components/work/TearOutOffer";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { restorePoint, retirePoint } from "@/services/drying/pointEdits";

type Schema = ReturnType<typeof removalForm>;

interface Props {
  log: JobLog;
  point: ReadingPoint;
  blockedReason: string | null;
}

export function RetireCard(props: Props) {
  const { retiredAt } = props.point;
  return retiredAt ? <RemovedCard {...props} retiredAt={retiredAt} /> : <RemovalForm {...props} />;
}

function RemovalForm({ log, point, blockedReason }: Props) {
  const save = useSaveEdits(log);
  const { form, touched, markPicked } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    (_typed, now) => removalForm(now),
    { retiredReason: "Material torn out", retiredAt: toInstant(useNow()) },
  );
  const { footer, unsaved, confirmDiscard } = useFormFooter({
    form,
    blockedReason,
    submitLabel: "Retire point",
    secondary: true,
    onSubmit: (valid) =>
      save((context) =>
        markPicked(
          retirePoint(context, point, { ...valid, retiredAt: touched(valid).retiredAt ?? toInstant(context.now) }),
        ),
      ),
  });
  return (
    <Card title="Material removed?">
      <AppText variant="detail" color="textSecondary">
        Its point keeps its history, is left out of visits, and is counted as removed.
      </AppText>
      <TextField control={form.control} name="retiredReason" label="Reason" selectTextOnFocus />
      <TimeField control={form.control} name="retiredAt" label="Removed" job={log.job} />
      {footer}
      <LeaveGuard {...{ unsaved, confirmDiscard }} />
    </Card>
  );
}

function RemovedCard({ log, point, retiredAt, blockedReason }: Props & { retiredAt: string }) {
  const save = useSaveEdits(log);
  const { run, busy, error } = useAction(() => save((context) => restorePoint(context, point)));
  return (
    <Card title="Removed">
      <AppText variant="detail" color="textSecondary">
        {[formatDateTime(retiredAt, log.job.timeZone), point.retiredReason].filter(Boolean).join(" · ")}
      </AppText>
      <TearOutOffer log={log} pointId={point.id} disabled={blockedReason !== null} />
      <Notice tone="attention" message={error} />
      <Button label="Put back in use" variant="secondary" busy={busy} disabled={blockedReason !== null} onPress={run} />
    </Card>
  );
}
