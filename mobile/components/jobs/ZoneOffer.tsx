// A job takes the zone of the phone that made it, which may be in an office far away. The phone on site offers its own.
import { formatTime, offsetMs, phoneTimeZone, zoneName } from "@restoration/core/drying/calendar";
import { isFinished } from "@restoration/core/records/job";
import type { JobLog } from "@restoration/core/records/jobLog";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { useDismissal } from "@/hooks/useDismissal";
import { useNow } from "@/hooks/useNow";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { setJobZone } from "@/services/jobs/jobEdits";

function Offer({ log, here, now }: { log: JobLog; here: string; now: number }) {
  const { id, timeZone } = log.job;
  const save = useSaveEdits(log);
  const { due, dismiss } = useDismissal(`zoneDeclined ${id} ${here}`);
  const accept = useAction(() => save((context) => setJobZone(context, here)));
  if (!due) return null;
  return (
    <Card title="Are you at the site?">
      <AppText color="textSecondary">
        It is {formatTime(now, here)} here, but this job is on {zoneName(timeZone)} time, where it is{" "}
        {formatTime(now, timeZone)}. Its days and its report go by that zone.
      </AppText>
      <Notice tone="attention" message={accept.error} />
      <Button
        compact
        variant="secondary"
        label={`Use ${zoneName(here)} time`}
        busy={accept.busy}
        onPress={accept.run}
      />
      <Button compact variant="link" label={`Keep ${zoneName(timeZone)} time`} onPress={dismiss} />
    </Card>
  );
}

export function ZoneOffer({ log }: { log: JobLog }) {
  const { job, activities } = log;
  const now = useNow();
  if (isFinished(job)) return null;
  const here = phoneTimeZone();
  const isOffered =
    offsetMs(now, here) !== offsetMs(now, job.timeZone) && !activities.some(({ topic }) => topic === "zone");
  return isOffered && <Offer {...{ log, here, now }} />;
}
