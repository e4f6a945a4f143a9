import { equipmentDayRule, equipmentDaysByType, type EquipmentUnit } from "@restoration/core/drying/equipmentTime";
import { countOf, equipmentLabels } from "@restoration/core/records/labels";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { FigureStrip } from "@/components/shared/FigureStrip";

interface Props {
  units: EquipmentUnit[];
  canEdit: boolean;
  onRemoveAll: () => void;
}

export function EquipmentTotals({ units, canEdit, onRemoveAll }: Props) {
  const figures = equipmentDaysByType(units).map(({ type, units: count, days }) => ({
    caption: `${equipmentLabels[type]} × ${count}`,
    value: countOf(days, "day"),
  }));
  const removeAll = <Button compact variant="link" label="Remove all" disabled={!canEdit} onPress={onRemoveAll} />;
  return (
    <Card title="Equipment days" action={units.some(({ running }) => running) && removeAll}>
      <FigureStrip figures={figures} />
      <AppText variant="detail" color="textSecondary">
        {equipmentDayRule}
      </AppText>
    </Card>
  );
}
