// One of the company's units, with a way to each job that it is running on.
import { useNavigation } from "@react-navigation/native";
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { CompanyUnit } from "@restoration/core/drying/companyUnits";
import { describeUnit } from "@restoration/core/drying/unitSize";
import { equipmentName } from "@restoration/core/records/equipment";
import type { Job } from "@restoration/core/records/job";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/shared/Badge";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";
import { chamberNameIn } from "@/services/editContext";
import { equipmentIcons } from "./PlacementRow";

export function CompanyUnitCard({ unit }: { unit: CompanyUnit }) {
  const navigation = useNavigation();
  const { running, last } = unit;
  const details = describeUnit(unit, useCompany().lengthUnit);
  const row = (job: Job, lines: string[]) => ({
    icon: equipmentIcons[unit.type],
    title: equipmentName(unit),
    detail: [details, ...lines].filter(Boolean).join("\n"),
    onPress: () => navigation.navigate("JobDetail", { jobId: job.id, screen: "Chambers" }),
  });
  const since = last.removedAt ? ` since ${formatDateTime(last.removedAt, last.job.timeZone)}` : "";

  return (
    <Card style={styles.card}>
      {running.length > 1 && <Badge tone="attention" label={`Logged as running in ${running.length} places`} />}
      {running.map(({ log, placement }) => (
        <ListRow
          key={placement.id}
          tone="progress"
          {...row(log.job, [
            `${log.job.clientName} · ${chamberNameIn(log, placement.chamberId)}`,
            `Running since ${formatDateTime(placement.placedAt, log.job.timeZone)}`,
          ])}
        />
      ))}
      {running.length === 0 && (
        <ListRow tone="neutral" {...row(last.job, [`Free${since}`, `Last job: ${last.job.clientName}`])} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, paddingVertical: space.md },
});
