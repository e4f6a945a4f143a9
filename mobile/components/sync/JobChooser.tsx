// The company's jobs by status, to pick one.
import { jobStatus, type JobStatus } from "@restoration/core/records/job";
import { statusLabels } from "@restoration/core/records/labels";
import { useState } from "react";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Choice } from "@/components/shared/Choice";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { useJobList } from "@/hooks/useJobList";

const statusOptions = jobStatus.options.map((value) => ({ value, label: statusLabels[value] }));

export function JobChooser({ onChoose }: { onChoose: (jobId: string) => void }) {
  const [chosen, setStatus] = useState<JobStatus>();
  const { status, list, loadMore } = useJobList("", chosen);
  return (
    <>
      <AppText color="textSecondary">Choose the job that takes this work.</AppText>
      <Choice label="Job status" variant="chips" options={statusOptions} value={status} onChange={setStatus} />
      {list?.jobs.map(({ id, clientName, address }) => (
        <ListRow key={id} title={clientName} detail={address} onPress={() => onChoose(id)} />
      ))}
      {list?.jobs.length === 0 && (
        <Notice message="No jobs here. Choose another status, or create a job and come back." />
      )}
      {list && list.jobs.length < list.counts[list.status] && (
        <Button variant="link" label="Show more" onPress={loadMore} />
      )}
    </>
  );
}
