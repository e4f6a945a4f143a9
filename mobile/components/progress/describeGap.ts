// A gap's words and icon.
import { formatShortDay, type JobCalendar } from "@restoration/core/drying/calendar";
import { equipmentName } from "@restoration/core/records/equipment";
import type { Gap } from "@restoration/core/drying/gaps";
import { countOf } from "@restoration/core/records/labels";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Camera from "lucide-react-native/icons/camera";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Droplets from "lucide-react-native/icons/droplets";
import Fan from "lucide-react-native/icons/fan";
import Hash from "lucide-react-native/icons/hash";
import { firstFew } from "./firstFew";

export function describeGap(gap: Gap, job: JobCalendar) {
  switch (gap.kind) {
    case "unreadDays":
      return {
        icon: CalendarX,
        title: `${countOf(gap.days.length, "day")} with equipment running and no reading`,
        detail: firstFew(gap.days.map((day) => formatShortDay(day, job))),
      };
    case "missedPoints":
      return {
        icon: CircleDashed,
        title: `${countOf(gap.points.length, "point")} not read ${gap.day ? "on the last visit" : "yet"}`,
        detail: firstFew(gap.points.map(({ name }) => name)),
      };
    case "wetPoints":
      return {
        icon: Droplets,
        title: `${countOf(gap.points.length, "point")} still wet`,
        detail: firstFew(gap.points.map(({ name }) => name)),
      };
    case "runningEquipment":
      return {
        icon: Fan,
        title: `${countOf(gap.equipment.length, "unit")} never removed`,
        detail: firstFew(gap.equipment.map(equipmentName)),
      };
    case "noPhotos":
      return { icon: Camera, title: "No photos", detail: "Show the damage and the equipment in place" };
    case "noClaimNumber":
      return { icon: Hash, title: "No claim number", detail: "The insurer files the report under it" };
  }
}
