// How a job's status and position appear.
import { formatInterval, jobStatus, type JobStatus } from "@restoration/core/records/job";
import { statusLabels } from "@restoration/core/records/labels";
import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import CircleCheck from "lucide-react-native/icons/circle-check";
import House from "lucide-react-native/icons/house";
import Wind from "lucide-react-native/icons/wind";
import type { Tone } from "@/constants/theme";

export const statusLooks: Record<JobStatus, { icon: LucideIcon; tone: Tone }> = {
  open: { icon: House, tone: "attention" },
  drying: { icon: Wind, tone: "progress" },
  completed: { icon: CircleCheck, tone: "progress" },
  archived: { icon: Archive, tone: "neutral" },
};

export const statusOptions = jobStatus.options.map((value) => ({ value, label: statusLabels[value] }));

/** A job's own is offered too, whatever it is. */
export const intervalOptions = (own: number) =>
  [...new Set([1, 2, 3, 4, 7, own])].map((value) => ({ value, label: formatInterval(value) }));

export const positionText = (lat: number, lng: number) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
