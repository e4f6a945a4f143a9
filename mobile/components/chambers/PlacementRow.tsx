// One unit's time in one chamber, with the hours and days of the unit's whole stay.
import { formatShortDateTime, type JobCalendar } from "@restoration/core/drying/calendar";
import { roundHoursUp, type EquipmentUnit } from "@restoration/core/drying/equipmentTime";
import { isRunning, type Placement } from "@restoration/core/drying/unitHistory";
import { describeUnit } from "@restoration/core/drying/unitSize";
import { equipmentName } from "@restoration/core/records/equipment";
import { countOf } from "@restoration/core/records/labels";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { Touchable } from "@/components/shared/Touchable";
import { AirVent, DropletOff, Fan, Heater, LogOut, Plug } from "@/constants/icons";
import { colors, sizes, space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";

export const equipmentIcons = {
  dehumidifier: DropletOff,
  air_mover: Fan,
  air_scrubber: AirVent,
  heater: Heater,
  other: Plug,
};

interface Props {
  placement: Placement;
  unit: EquipmentUnit;
  job: JobCalendar;
  roomName: string | undefined;
  canEdit: boolean;
  onEdit: () => void;
  onTakeOut: () => void;
}

export function PlacementRow({ placement, unit, job, roomName, canEdit, onEdit, onTakeOut }: Props) {
  const { placedAt, removedAt, type } = placement;
  const name = equipmentName(placement);
  const time = (instant: string) => formatShortDateTime(instant, job);
  const stay = removedAt ? `${time(placedAt)} to ${time(removedAt)}` : `Running since ${time(placedAt)}`;
  const total = `${roundHoursUp(unit.hours).toLocaleString("en-US")} h · ${countOf(unit.days, "day")}${unit.placements.length > 1 ? " in all" : ""}`;
  const outcome = placement.movedOut
    ? "Moved to another chamber"
    : placement === unit.latest
      ? total
      : "Placed again later";
  const details = [roomName, describeUnit(unit, useCompany().lengthUnit)].filter(Boolean).join(" · ");
  const running = isRunning(placement);
  const takeOut = (
    <Touchable
      aria-label={`Take out ${name}`}
      accessibilityHint="Move it to another chamber, or remove it"
      disabled={!canEdit}
      onPress={onTakeOut}
      style={styles.takeOut}
    >
      <Icon icon={LogOut} size={sizes.icon} color={colors.progress} />
      <AppText variant="caption" color="progress">
        Take out
      </AppText>
    </Touchable>
  );
  return (
    <ListRow
      icon={equipmentIcons[type]}
      tone={running ? "progress" : "neutral"}
      title={name}
      detail={[details, stay, outcome].filter(Boolean).join("\n")}
      onPress={canEdit ? onEdit : undefined}
      trailing={running && takeOut}
    />
  );
}

const styles = StyleSheet.create({
  takeOut: { alignItems: "center", justifyContent: "center", gap: space.xxs },
});
