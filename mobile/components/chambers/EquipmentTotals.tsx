import { dayRuleSentences, equipmentDaysBySize, type EquipmentUnit } from "@restoration/core/drying/equipmentTime";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { Row } from "@/components/shared/Row";
import { useCompany } from "@/hooks/useCompany";

interface Props {
  log: JobLog;
  units: EquipmentUnit[];
  canEdit: boolean;
  onRemoveAll: () => void;
  onChangeRule: () => void;
}

export function EquipmentTotals({ log, units, canEdit, onRemoveAll, onChangeRule }: Props) {
  const figures = equipmentDaysBySize(units, useCompany().lengthUnit).map(({ label, units: same, days }) => ({
    caption: `${label} × ${same.length}`,
    value: countOf(days, "day"),
  }));
  const removeAll = <Button compact variant="link" label="Remove all" disabled={!canEdit} onPress={onRemoveAll} />;
  return (
    <Card title="Equipment days" action={units.some(({ running }) => running) && removeAll}>
      <FigureStrip figures={figures} />
      <Row>
        <AppText variant="detail" color="textSecondary" style={styles.rule}>
          {dayRuleSentences[log.job.equipmentDayRule]}
        </AppText>
        <Button
          compact
          variant="link"
          label="Change"
          aria-label="Change how days are counted"
          disabled={!canEdit}
          onPress={onChangeRule}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1 },
});
