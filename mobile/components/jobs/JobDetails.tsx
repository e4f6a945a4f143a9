// The foot of Overview: the job's status, its details and its ending.
import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Choice } from "@/components/shared/Choice";
import { Notice } from "@/components/shared/Notice";
import { Pencil } from "@/constants/icons";
import { JobEnding } from "./JobEnding";
import { JobFacts } from "./JobFacts";
import { statusOptions } from "./jobLooks";
import { SiteLinks } from "./SiteLinks";
import { useSetStatus } from "./useSetStatus";

const workingStatuses = statusOptions.filter(({ value }) => value !== "archived");

export function JobDetails({ log, locked }: { log: JobLog; locked: boolean }) {
  const navigation = useNavigation();
  const { job } = log;
  const setStatus = useSetStatus(log);
  const edit = () => navigation.navigate("JobForm", { jobId: job.id });
  return (
    <>
      <Card title="Status">
        <Notice
          message={
            job.status === "archived"
              ? `This job is archived.${locked ? "" : " Choose a status to bring it back."}`
              : null
          }
        />
        <Choice
          label="Status"
          options={workingStatuses}
          value={job.status}
          onChange={setStatus.run}
          disabled={locked}
        />
        <Notice tone="attention" message={setStatus.error} />
      </Card>
      <Card
        title="Details"
        action={
          <Button
            compact
            variant="link"
            icon={Pencil}
            label="Edit"
            aria-label="Edit job"
            disabled={locked}
            onPress={edit}
          />
        }
      >
        <SiteLinks job={job} />
        <JobFacts job={job} />
      </Card>
      <JobEnding log={log} locked={locked} />
    </>
  );
}
