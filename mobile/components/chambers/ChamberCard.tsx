// A chamber with its rooms, its points and its equipment.
import { useNavigation } from "@react-navigation/native";
import type { EquipmentUnit } from "@restoration/core/drying/equipmentTime";
import { pointName, pointsInOrder } from "@restoration/core/drying/points";
import { formatArea } from "@restoration/core/drying/units";
import type { Chamber } from "@restoration/core/records/chamber";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { StyleSheet } from "react-native";
import { firstFew } from "@/components/progress/firstFew";
import { RoomRows } from "@/components/rooms/RoomRows";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { IconButton } from "@/components/shared/IconButton";
import { ListRow } from "@/components/shared/ListRow";
import { Row } from "@/components/shared/Row";
import { Droplets, Pencil } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";
import { ChamberEquipment, type EquipmentTask } from "./ChamberEquipment";
import { ChamberSizing } from "./ChamberSizing";

export type ChamberTask =
  { sheet: "chamber"; chamberId?: string } | { sheet: "room"; chamberId: string } | EquipmentTask;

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
  const points = pointsInOrder(log).filter((point) => point.chamberId === chamberId);
  const hasEquipment = units.some(({ placements }) => placements.some((each) => each.chamberId === chamberId));
  const facts = [
    areaSqm !== null && formatArea(areaSqm, lengthUnit),
    points.length === 0 && "no points",
    !hasEquipment && "no equipment",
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
      <RoomRows {...{ log, chamberId }} />
      {points.length > 0 && (
        <ListRow
          icon={Droplets}
          title={countOf(points.length, "point")}
          detail={firstFew(points.map((point) => pointName(log, point)))}
          onPress={() =>
            navigation.navigate("JobDetail", { jobId: log.job.id, screen: "Readings", params: { view: "charts" } })
          }
        />
      )}
      <ChamberSizing {...{ log, chamberId }} />
      <ChamberEquipment {...{ log, chamberId, units, canEdit, onOpen }} />
      <Row wrap>
        <Button
          {...button}
          label="Place equipment"
          aria-label={`Place equipment in ${name}`}
          onPress={() => onOpen({ sheet: "place", chamberId })}
        />
        <Button
          {...button}
          label="Add point"
          aria-label={`Add point in ${name}`}
          onPress={() => navigation.navigate("PointForm", { jobId: log.job.id, chamberId })}
        />
        <Button
          {...button}
          label="Add room"
          aria-label={`Add room in ${name}`}
          onPress={() => onOpen({ sheet: "room", chamberId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: -space.sm },
  button: { flexGrow: 1 },
});
