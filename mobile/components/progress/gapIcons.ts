import type { GapKind } from "@restoration/core/drying/gaps";
import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Camera from "lucide-react-native/icons/camera";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Crosshair from "lucide-react-native/icons/crosshair";
import Droplets from "lucide-react-native/icons/droplets";
import Fan from "lucide-react-native/icons/fan";
import Hammer from "lucide-react-native/icons/hammer";
import Hash from "lucide-react-native/icons/hash";
import MapPin from "lucide-react-native/icons/map-pin";
import Signature from "lucide-react-native/icons/signature";
import Wind from "lucide-react-native/icons/wind";

export const gapIcons: Record<GapKind, LucideIcon> = {
  unauthorized: Signature,
  unreadDays: CalendarX,
  missedPoints: CircleDashed,
  noReadings: CircleDashed,
  noAir: Wind,
  dryButRunning: Fan,
  runningEquipment: Fan,
  onTwoJobs: Fan,
  ranPastGoal: Fan,
  excessEquipment: Fan,
  longDrying: CalendarClock,
  notDrying: Droplets,
  wetPoints: Droplets,
  noDryStandard: Crosshair,
  noPin: MapPin,
  noMeter: Crosshair,
  noCertificate: Signature,
  certificateOvertaken: Signature,
  tearOutNoPhoto: Camera,
  tearOutNoQuantity: Hammer,
  noPhotos: Camera,
  noClaimNumber: Hash,
};
