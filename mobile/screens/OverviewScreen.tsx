import { JobDetails } from "@/components/jobs/JobDetails";
import { ZoneOffer } from "@/components/jobs/ZoneOffer";
import { DryingSummary } from "@/components/progress/DryingSummary";
import { LeavingCard } from "@/components/progress/LeavingCard";
import { BelowTheFold } from "@/components/shared/BelowTheFold";
import { Page } from "@/components/shared/Page";
import { WorkCard } from "@/components/work/WorkCard";
import { FormsCard } from "@/components/signing/FormsCard";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";

export function OverviewScreen() {
  const log = useOpenJob();
  const locked = !useJobAccess(log.job).canEdit;

  return (
    <Page>
      {!locked && <ZoneOffer log={log} />}
      <DryingSummary log={log} />
      <LeavingCard log={log} />
      <WorkCard log={log} />
      <BelowTheFold>
        <FormsCard log={log} />
        <JobDetails log={log} locked={locked} />
      </BelowTheFold>
    </Page>
  );
}
