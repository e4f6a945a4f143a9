import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { useCompany } from "@/hooks/useCompany";
import { unitLabels } from "./unitLabels";

/** The company as a technician sees it. */
export function CompanySummary() {
  const { name, phone, email, address, tempUnit, lengthUnit, moistureScale } = useCompany();
  const contact = [phone, email, address].filter(Boolean).join("\n");
  return (
    <Card title={name}>
      {contact ? <AppText selectable>{contact}</AppText> : null}
      <FigureStrip
        figures={[
          { caption: "Temp.", value: unitLabels.tempUnit[tempUnit] },
          { caption: "Length", value: unitLabels.lengthUnit[lengthUnit] },
          { caption: "Moisture", value: unitLabels.moistureScale[moistureScale] },
        ]}
      />
      <AppText variant="detail" color="textSecondary">
        Only the owner can change these.
      </AppText>
    </Card>
  );
}
