// The words for records' coded values, the same on screen and in the report.
import type { AirPlace } from "./airReading";
import type { DehumidifierKind, EquipmentType } from "./equipment";
import type { JobStatus } from "./job";
import type { Member } from "./member";
import type { PhotoStage } from "./photo";

export const disclaimer =
  "This app supports restoration documentation. It is not a substitute for professional training, " +
  "calibrated instruments, site safety assessments or applicable standards.";

export const statusLabels: Record<JobStatus, string> = {
  open: "Open",
  drying: "Drying",
  completed: "Completed",
  archived: "Archived",
};

export const categoryLabels = {
  1: "Clean water from a sanitary source",
  2: "Significantly contaminated water",
  3: "Grossly contaminated water",
} as const;

export const waterClassLabels = {
  1: "Little water absorbed, in a small area",
  2: "Much water absorbed, across part of the space",
  3: "Most water absorbed, across much of the space",
  4: "Water held deep in dense materials",
} as const;

export const equipmentLabels: Record<EquipmentType, string> = {
  dehumidifier: "Dehumidifier",
  air_mover: "Air mover",
  air_scrubber: "Air scrubber",
  heater: "Heater",
  other: "Other equipment",
};

export const dehumidifierLabels: Record<DehumidifierKind, string> = {
  conventional: "Conventional",
  lgr: "LGR",
  desiccant: "Desiccant",
};

export const airPlaceLabels: Record<AirPlace, string> = {
  chamber: "Chamber air",
  unaffected: "Unaffected area",
  outside: "Outside",
  outlet: "Dehumidifier outlet",
};

export const photoStageLabels: Record<PhotoStage, string> = {
  arrival: "Arrival",
  cause: "Cause",
  damage: "Damage",
  tear_out: "Tear-out",
  drying: "Drying",
  finished: "Finished",
};

export const memberName = ({ name, email }: { name: string; email: string }) => name || email;

/** Someone who was invited back has a record for each time. The newest that has a name speaks for them. */
export function memberOf(members: readonly Member[], userId: string) {
  const own = members.filter((member) => member.userId === userId && member.email);
  own.sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  return own.find(({ name }) => name) ?? own[0];
}

/** Pass removed members too: their work keeps their name until they delete their account. */
export function authorName(members: readonly Member[], userId: string) {
  const member = memberOf(members, userId);
  return member ? memberName(member) : "Former member";
}

/** "1 photo", "2,000 photos". Intl is slow, above all at its first use, so it is asked only when it has work to do. */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${Number.isInteger(count) && count < 1000 ? count : count.toLocaleString("en-US")} ${count === 1 ? one : many}`;
