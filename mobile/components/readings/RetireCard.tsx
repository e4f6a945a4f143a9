import { formatDateTime } from "@restoration/core/drying/calendar";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { setPointRetired } from "@/services/drying/pointEdits";

export function RetireCard({ log, point, disabled }: { log: JobLog; point: ReadingPoint; disabled: boolean }) {
  const save = useSaveEdits(log);
  const { retiredAt } = point;
  const { run, busy, error } = useAction(() => save((context) => setPointRetired(context, point, retiredAt === null)));
  return (
    <Card title={retiredAt ? "Retired" : "Material torn out?"}>
      <AppText variant="detail" color="textSecondary">
        {retiredAt ? `Since ${formatDateTime(retiredAt, log.job.timeZone)}. ` : ""}A retired point keeps its history, is
        left out of visits and no longer counts as wet.
      </AppText>
      <Notice tone="attention" message={error} />
      <Button
        label={retiredAt ? "Put back in use" : "Retire point"}
        variant="secondary"
        {...{ busy, disabled }}
        onPress={run}
      />
    </Card>
  );
}
