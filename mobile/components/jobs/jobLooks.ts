// How a job's status and position appear.
import { formatInterval, jobStatus, type JobStatus } from "@restoration/core/records/job";
import { statusLabels } from "@restoration/core/records/labels";
import type { LucideIconData } from "lucide-react-native";
import { Archive, CircleCheck, House, Wind } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export const statusLooks: Record<JobStatus, { icon: LucideIconData; tone: Tone }> = {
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
