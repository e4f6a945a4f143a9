import type { JobLog } from "@restoration/core/records/jobLog";
import type { FieldValues } from "react-hook-form";
import { ChoiceField } from "@/components/shared/ChoiceField";
import type { BoundFieldProps } from "@/components/shared/FieldFrame";
import { inChamber } from "@/services/editContext";

interface Props<Typed extends FieldValues, Valid> extends Pick<BoundFieldProps<Typed, Valid>, "control" | "name"> {
  log: Pick<JobLog, "rooms" | "chambers">;
  /** Offers only this chamber's rooms. */
  chamberId?: string | null;
  /** Also called for the room that a second tap takes back. */
  onChosen?: (roomId: string) => void;
}

/** Holds a room's id, or null. Where there is no room to choose, it shows nothing. */
export function RoomField<Typed extends FieldValues, Valid>({ log, chamberId, ...field }: Props<Typed, Valid>) {
  const rooms = chamberId ? log.rooms.filter((room) => room.chamberId === chamberId) : log.rooms;
  const options = rooms.map(({ id, name, chamberId: ownChamberId }) => ({
    value: id,
    label: rooms.some((other) => other.id !== id && other.name === name) ? inChamber(log, name, ownChamberId) : name,
  }));
  return rooms.length > 0 && <ChoiceField {...field} label="Room" variant="chips" options={options} optional />;
}
