// The table that an estimate is typed from, as the report prints it.
import { dayRuleSentences } from "@restoration/core/drying/equipmentTime";
import { groupBy } from "@restoration/core/drying/groupBy";
import type { JobLog } from "@restoration/core/records/jobLog";
import { citeDates, citePlaces, formatTotal } from "@restoration/core/work/citations";
import { quantities } from "@restoration/core/work/quantities";
import { useMemo } from "react";
import { JobScreen } from "@/components/readings/JobScreen";
import { Card } from "@/components/shared/Card";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { QuantityLine } from "@/components/work/QuantityLine";
import { Table } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";
import { useNow } from "@/hooks/useNow";
import type { ScreenProps } from "@/navigation/routes";

export function QuantitiesScreen({ navigation, route }: ScreenProps<"Quantities">) {
  return (
    <JobScreen jobId={route.params.jobId} title="Quantities" needsWholeJob>
      {(log) => <QuantitiesPage log={log} onBack={navigation.goBack} />}
    </JobScreen>
  );
}

function QuantitiesPage({ log, onBack }: { log: JobLog; onBack: () => void }) {
  const { job } = log;
  const company = useCompany();
  const now = useNow();
  const groups = useMemo(() => groupBy(quantities(log, company, now), ({ group }) => group), [log, company, now]);

  return (
    <Page header={<Header title="Quantities" subtitle={job.clientName} onBack={onBack} />}>
      {groups.size === 0 && (
        <EmptyMessage icon={Table} title="Nothing to add up yet" message="Log work or place equipment first." />
      )}
      {[...groups].map(([group, rows]) => (
        <Card key={group} title={group}>
          {rows.map((row) => (
            <QuantityLine
              key={[row.name, row.code, row.unit, row.detail].join("\n")}
              name={row.name}
              figure={formatTotal(row)}
              lines={[
                [row.code, row.detail],
                [citeDates(row.dates, job), citePlaces(row)],
              ]}
            />
          ))}
        </Card>
      ))}
      <Notice message={groups.has("Equipment") ? dayRuleSentences[job.equipmentDayRule] : null} />
    </Page>
  );
}
