// A job's work, newest first.
import { formatShortDateTime } from "@restoration/core/drying/calendar";
import type { JobLog } from "@restoration/core/records/jobLog";
import { citePlaces } from "@restoration/core/work/citations";
import { workEvidence } from "@restoration/core/work/quantities";
import { formatQuantity } from "@restoration/core/work/workUnits";
import { useMemo } from "react";
import { JobScreen } from "@/components/readings/JobScreen";
import { AddButton } from "@/components/shared/AddButton";
import { BelowTheFold } from "@/components/shared/BelowTheFold";
import { Card } from "@/components/shared/Card";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { QuantitiesRow } from "@/components/work/QuantitiesRow";
import { QuantityLine } from "@/components/work/QuantityLine";
import { Hammer } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";
import { useJobAccess } from "@/hooks/useJobAccess";
import type { ScreenProps } from "@/navigation/routes";

const title = "Work performed";

export function WorkScreen(props: ScreenProps<"Work">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title={title}>
      {(log) => <WorkList log={log} {...props} />}
    </JobScreen>
  );
}

function WorkList({ log, navigation }: ScreenProps<"Work"> & { log: JobLog }) {
  const { job } = log;
  const { lengthUnit } = useCompany();
  const { canEdit, lockReason } = useJobAccess(job);
  const evidenceOf = useMemo(() => workEvidence(log), [log]);
  const open = (workId?: string) => navigation.navigate("WorkForm", { jobId: job.id, workId });

  return (
    <Page
      header={<Header title={title} subtitle={job.clientName} onBack={navigation.goBack} />}
      floating={<AddButton label="Log work" disabled={!canEdit} onPress={open} />}
    >
      <Notice message={lockReason} />
      <Card>
        <QuantitiesRow jobId={job.id} />
      </Card>
      {log.work.length === 0 && (
        <EmptyMessage
          icon={Hammer}
          title="No work logged yet"
          message="Log extraction, tear-out and labour as you go, each with its quantity and a photo."
        />
      )}
      <BelowTheFold from={9}>
        {[...log.work].reverse().map((work) => (
          <Card key={work.id} onPress={() => open(work.id)}>
            <QuantityLine
              name={work.name}
              figure={formatQuantity(work, lengthUnit)}
              lines={[
                [work.code, formatShortDateTime(work.performedAt, job), work.afterHours && "After hours"],
                [citePlaces(evidenceOf([work]))],
              ]}
            />
          </Card>
        ))}
      </BelowTheFold>
    </Page>
  );
}
