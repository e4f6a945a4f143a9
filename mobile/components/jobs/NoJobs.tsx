import { jobStatus, type JobStatus } from "@restoration/core/records/job";
import { countOf, statusLabels } from "@restoration/core/records/labels";
import { Button } from "@/components/shared/Button";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Loading } from "@/components/shared/Loading";
import { ClipboardList, SearchX } from "@/constants/icons";
import { useSyncState } from "@/hooks/useSyncState";
import type { JobCounts } from "@/services/jobs/jobList";
import { statusLooks } from "./jobLooks";

interface Props {
  status: JobStatus;
  search: string;
  counts: JobCounts;
  onShow: (status: JobStatus) => void;
}

/** An empty tab, and the way to the tabs that are not. */
export function NoJobs({ status, search, counts, onShow }: Props) {
  const isArriving = useSyncState((state) => !state.pullComplete);
  const receiving = useSyncState((state) => !state.pullComplete && state.isRunning);
  const elsewhere = jobStatus.options.filter((other) => counts[other] > 0);
  const links = elsewhere.map((other) => (
    <Button
      key={other}
      compact
      variant="secondary"
      label={`${search ? countOf(counts[other], "match", "matches") : countOf(counts[other], "job")} under ${statusLabels[other]}`}
      onPress={() => onShow(other)}
    />
  ));

  if (isArriving && (search || elsewhere.length > 0)) {
    return (
      <EmptyMessage icon={ClipboardList} title="None here yet" message="Some jobs have yet to reach this phone.">
        {links}
      </EmptyMessage>
    );
  }
  if (elsewhere.length > 0) {
    const title = search ? `No match under ${statusLabels[status]}` : `No ${statusLabels[status].toLowerCase()} jobs`;
    return (
      <EmptyMessage icon={search ? SearchX : statusLooks[status].icon} title={title}>
        {links}
      </EmptyMessage>
    );
  }
  if (receiving) return <Loading />;
  return search ? (
    <EmptyMessage
      icon={SearchX}
      title="No job matches"
      message="Try part of the client's name, the address or the claim number."
    />
  ) : (
    <EmptyMessage
      icon={ClipboardList}
      title="No jobs yet – create your first job"
      message="Readings, photos and notes are saved on this phone, with or without a signal."
    />
  );
}
