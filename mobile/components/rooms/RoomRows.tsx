import { useNavigation } from "@react-navigation/native";
import { roomOf } from "@restoration/core/drying/points";
import { describeSize } from "@restoration/core/drying/roomSize";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { ListRow } from "@/components/shared/ListRow";
import { MapIcon } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";

/** A chamber's rooms, each leading to its map. */
export function RoomRows({ log, chamberId }: { log: JobLog; chamberId: string }) {
  const navigation = useNavigation();
  const { lengthUnit } = useCompany();
  return log.rooms
    .filter((room) => room.chamberId === chamberId)
    .map((room) => {
      const { length: points } = log.points.filter((point) => roomOf(log, point) === room);
      return (
        <ListRow
          key={room.id}
          icon={MapIcon}
          title={room.name}
          detail={`${describeSize(room, lengthUnit) || "Not measured"} · ${countOf(points, "point")}`}
          onPress={() => navigation.navigate("Room", { jobId: room.jobId, roomId: room.id })}
        />
      );
    });
}
