// Chooses the job, and then the chamber, that rejected work moves to.
import { countOf } from "@restoration/core/records/labels";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Choice } from "@/components/shared/Choice";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Sheet } from "@/components/shared/Sheet";
import { useAction } from "@/hooks/useAction";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useJobLogState } from "@/hooks/useJobLog";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { RejectedGroup } from "@/services/sync/unsentWork";
import { JobChooser } from "./JobChooser";
import { ArrivingBanner } from "./ArrivingBanner";

interface Props {
  group: RejectedGroup;
  onClose: () => void;
}

function ChamberStep({ group, log, onChangeJob, onClose }: Props & { log: JobLog; onChangeJob: () => void }) {
  const { job, chambers } = log;
  const { sync } = useWorkspace();
  const { lockReason } = useJobAccess(job);
  const [chamberId, setChamberId] = useState<string>();
  const move = useAction(async () => {
    await sync.move(group.sequences, { jobId: job.id, chamberId });
    onClose();
  });
  const asBefore = {
    value: undefined,
    label: "As before",
    detail: "Chambers and points that this job lacks are added",
  };

  return (
    <>
      <ListRow
        title={job.clientName}
        detail={job.address}
        trailing={<Button variant="link" compact label="Change" aria-label="Change job" onPress={onChangeJob} />}
      />
      <AppText variant="label">Chamber</AppText>
      <Choice
        label="Chamber"
        variant="list"
        options={[asBefore, ...chambers.map(({ id, name }) => ({ value: id, label: name }))]}
        value={chamberId}
        onChange={setChamberId}
      />
      <Notice tone="attention" message={lockReason ?? move.error} />
      <Button label="Move here" busy={move.busy} disabled={lockReason !== null} onPress={move.run} />
    </>
  );
}

export function MoveSheet({ group, onClose }: Props) {
  // Work under a deleted chamber most likely stays in its job.
  const [jobId, setJobId] = useState(group.jobId ?? "");
  const { log, gone } = useJobLogState(jobId);
  const staying = group.changes.length - group.movableCount;
  return (
    <Sheet title={`Move ${countOf(group.movableCount, "change")}`} onClose={onClose}>
      <Notice
        message={
          staying > 0 ? `${countOf(staying, "other change")} cannot move, and will stay on the Sync screen.` : null
        }
      />
      {log && <ArrivingBanner jobId={jobId} />}
      {log && <ChamberStep group={group} log={log} onChangeJob={() => setJobId("")} onClose={onClose} />}
      {gone && <JobChooser onChoose={setJobId} />}
    </Sheet>
  );
}
