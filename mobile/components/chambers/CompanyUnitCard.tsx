// One of the company's units, with a way to each job that it is running on.
import { useNavigation } from "@react-navigation/native";
import { formatDateTime } from "@restoration/core/drying/calendar";
import type { CompanyUnit } from "@restoration/core/drying/companyUnits";
import { describeUnit } from "@restoration/core/drying/unitSize";
import { equipmentName } from "@restoration/core/records/equipment";
import type { Job } from "@restoration/core/records/job";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/shared/Badge";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { space } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import { retireUnit } from "@/services/drying/equipmentEdits";
import { chamberNameIn } from "@/services/editContext";
import { equipmentIcons } from "./PlacementRow";

/** A crew that numbers its units afresh on each job has a "DH-1" on every one. */
const placesShown = 3;

export function CompanyUnitCard({ unit }: { unit: CompanyUnit }) {
  const navigation = useNavigation();
  const isOwner = useWorkspace().identity.role === "owner";
  const { running, last } = unit;
  // By key, because the list hands this card on to other units.
  const [openedKey, setOpenedKey] = useState<string>();
  const shown = openedKey === unit.key ? running : running.slice(0, placesShown);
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
      {shown.map(({ log, placement }) => (
        <ListRow
          key={placement.id}
          tone="progress"
          {...row(log.job, [
            `${log.job.clientName} · ${chamberNameIn(log, placement.chamberId)}`,
            `Running since ${formatDateTime(placement.placedAt, log.job.timeZone)}`,
          ])}
        />
      ))}
      {shown.length < running.length && (
        <Button
          compact
          variant="link"
          label={`Show all ${running.length} places`}
          onPress={() => setOpenedKey(unit.key)}
        />
      )}
      {running.length === 0 && (
        <ListRow tone="neutral" {...row(last.job, [`Free${since}`, `Last job: ${last.job.clientName}`])} />
      )}
      {running.length === 0 && isOwner && <RetireButton key={unit.key} unit={unit} />}
    </Card>
  );
}

function RetireButton({ unit }: { unit: CompanyUnit }) {
  const confirm = useConfirm();
  const save = useSaveEdits();
  const name = equipmentName(unit);
  const question = {
    title: `Retire ${name}?`,
    message:
      "It leaves this list, and stays on its jobs and their reports. Typing its identifier on a job brings it back.",
    confirmLabel: "Retire",
  };
  const retire = useAction(async () => (await confirm(question)) && save((context) => retireUnit(context, unit)));
  return (
    <>
      <Button compact variant="link" label="Retire" aria-label={`Retire ${name}`} onPress={retire.run} />
      <Notice tone="attention" message={retire.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, paddingVertical: space.md },
});
