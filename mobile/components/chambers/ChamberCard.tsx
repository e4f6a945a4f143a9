// A chamber with its points and its equipment, running units first and then by name.
import { useNavigation } from "@react-navigation/native";
import { equipmentName, isRunning, type EquipmentUnit } from "@restoration/core/drying/equipmentTime";
import { formatArea } from "@restoration/core/drying/units";
import type { Chamber } from "@restoration/core/records/chamber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import Droplets from "lucide-react-native/icons/droplets";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet } from "react-native";
import { firstFew } from "@/components/progress/firstFew";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { IconButton } from "@/components/shared/IconButton";
import { ListRow } from "@/components/shared/ListRow";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";
import { PlacementRow } from "./PlacementRow";

export type ChamberTask =
  | { sheet: "chamber"; chamberId?: string }
  | { sheet: "placement"; chamberId: string; placementId?: string }
  | { sheet: "departure"; placementId?: string };

interface Props {
  log: JobLog;
  chamber: Chamber;
  units: EquipmentUnit[];
  canEdit: boolean;
  onOpen: (task: ChamberTask) => void;
}

export function ChamberCard({ log, chamber, units, canEdit, onOpen }: Props) {
  const navigation = useNavigation();
  const { lengthUnit } = useCompany();
  const { id: chamberId, name, areaSqm } = chamber;
  const points = log.points.filter((point) => point.chamberId === chamberId);
  const placed = units
    .flatMap((unit) =>
      unit.placements
        .filter((placement) => placement.chamberId === chamberId)
        .map((placement) => ({ placement, unit })),
    )
    .sort(
      ({ placement: left }, { placement: right }) =>
        Number(isRunning(right)) - Number(isRunning(left)) ||
        equipmentName(left).localeCompare(equipmentName(right), "en", { numeric: true }),
    );
  const facts = [
    areaSqm !== null && formatArea(areaSqm, lengthUnit),
    points.length === 0 && "no points",
    placed.length === 0 && "no equipment",
  ].filter(Boolean);
  const button = { variant: "secondary", compact: true, disabled: !canEdit, style: styles.button } as const;

  return (
    <Card
      title={name}
      action={
        <IconButton
          icon={Pencil}
          label={`Edit ${name}`}
          disabled={!canEdit}
          onPress={() => onOpen({ sheet: "chamber", chamberId })}
        />
      }
    >
      {facts.length > 0 && (
        <AppText variant="detail" color="textSecondary" style={styles.facts}>
          {facts.join(" · ")}
        </AppText>
      )}
      {points.length > 0 && (
        <ListRow
          icon={Droplets}
          title={countOf(points.length, "point")}
          detail={firstFew(points.map((point) => point.name))}
          onPress={() =>
            navigation.navigate("JobDetail", { jobId: log.job.id, screen: "Readings", params: { view: "charts" } })
          }
        />
      )}
      {placed.map(({ placement, unit }) => (
        <PlacementRow
          key={placement.id}
          {...{ placement, unit, canEdit }}
          job={log.job}
          onEdit={() => onOpen({ sheet: "placement", chamberId, placementId: placement.id })}
          onTakeOut={() => onOpen({ sheet: "departure", placementId: placement.id })}
        />
      ))}
      <Row wrap>
        <Button
          {...button}
          label="Place equipment"
          aria-label={`Place equipment in ${name}`}
          onPress={() => onOpen({ sheet: "placement", chamberId })}
        />
        <Button
          {...button}
          label="Add point"
          aria-label={`Add point in ${name}`}
          onPress={() => navigation.navigate("PointForm", { jobId: log.job.id, chamberId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: -space.sm },
  button: { flexGrow: 1 },
});
