import { JobEnding } from "@/components/jobs/JobEnding";
import { JobFacts } from "@/components/jobs/JobFacts";
import { statusOptions } from "@/components/jobs/jobLooks";
import { SiteLinks } from "@/components/jobs/SiteLinks";
import { useSetStatus } from "@/components/jobs/useSetStatus";
import { ZoneOffer } from "@/components/jobs/ZoneOffer";
import { DryingSummary } from "@/components/progress/DryingSummary";
import { LeavingCard } from "@/components/progress/LeavingCard";
import { BelowTheFold } from "@/components/shared/BelowTheFold";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Choice } from "@/components/shared/Choice";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { WorkCard } from "@/components/work/WorkCard";
import { FormsCard } from "@/components/signing/FormsCard";
import { Pencil } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";
import type { JobTabProps } from "@/navigation/routes";

const workingStatuses = statusOptions.filter(({ value }) => value !== "archived");

export function OverviewScreen({ navigation }: JobTabProps<"Overview">) {
  const log = useOpenJob();
  const { job } = log;
  const locked = !useJobAccess(job).canEdit;
  const setStatus = useSetStatus(log);
  const edit = () => navigation.navigate("JobForm", { jobId: job.id });

  return (
    <Page>
      {!locked && <ZoneOffer log={log} />}
      <DryingSummary log={log} />
      <LeavingCard log={log} />
      <WorkCard log={log} />
      <FormsCard log={log} />
      <BelowTheFold>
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
      </BelowTheFold>
    </Page>
  );
}
