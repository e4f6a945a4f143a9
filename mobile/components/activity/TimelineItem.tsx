import {
  formatTime,
  formatFullDay,
  formatShortDateTime,
  minuteMs,
  type JobCalendar,
} from "@restoration/core/drying/calendar";
import { isNote, topicOf, type Activity, type EntryTopic } from "@restoration/core/records/activity";
import type { LucideIconData } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { Icon } from "@/components/shared/Icon";
import { IconButton } from "@/components/shared/IconButton";
import { IconCircle } from "@/components/shared/IconCircle";
import { Row } from "@/components/shared/Row";
import { Touchable } from "@/components/shared/Touchable";
import {
  Camera,
  ChevronDown,
  ChevronUp,
  ClipboardList,
  Clock,
  Crosshair,
  Droplets,
  EyeOff,
  Fan,
  FileText,
  Flag,
  Hammer,
  LockOpen,
  MessageSquareText,
  Pencil,
  Signature,
} from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { useMemberName } from "@/hooks/useMembers";
import type { TimelineRow } from "./timelineRows";

const topicIcons: Record<EntryTopic, LucideIconData> = {
  job: Flag,
  status: Flag,
  zone: Clock,
  clock: Clock,
  point: Crosshair,
  visit: ClipboardList,
  created: Flag,
  form: Signature,
  photo: Camera,
  reading: Droplets,
  equipment: Fan,
  work: Hammer,
  note: MessageSquareText,
  report: FileText,
  unlock: LockOpen,
};
const badges = {
  correction: { label: "Correction", tone: "attention" },
  replacedNotes: { label: "Text replaced by a later edit", tone: "attention" },
  internal: { label: "Internal", icon: EyeOff, tone: "neutral" },
  forReport: { label: "For the report", icon: FileText, tone: "progress" },
} as const;

function badgeOf(entry: Activity, isCorrection: boolean) {
  if (isCorrection) return badges.correction;
  if (entry.mark === "replacedNotes" || entry.mark === "internal") return badges[entry.mark];
  return isNote(entry) ? badges.forReport : undefined;
}

/** An entry made long after the event says so. */
const whenEntered = ({ at, createdAt }: Activity, job: JobCalendar) =>
  Date.parse(createdAt) - Date.parse(at) > 15 * minuteMs && `entered ${formatShortDateTime(createdAt, job)}`;

const dotSize = 32;

interface Props {
  row: TimelineRow;
  job: JobCalendar;
  isCorrection: boolean;
  /** The line between dots stops at the end of a day. */
  endsDay: boolean;
  onToggle: (key: string) => void;
  /** Left out while the job is locked. */
  onEditNote?: (id: string) => void;
}

export const TimelineItem = memo(function TimelineItem({
  row,
  job,
  isCorrection,
  endsDay,
  onToggle,
  onEditNote,
}: Props) {
  const nameOf = useMemberName();
  if (row.type === "day") {
    return (
      <AppText role="heading" variant="label" color="textSecondary" style={styles.day}>
        {formatFullDay(row.day)}
      </AppText>
    );
  }

  const entry = row.type === "run" ? row.newest : row.activity;
  const { text, at, userId } = entry;
  const badge = badgeOf(entry, isCorrection);
  const topic = topicOf(entry);
  const dot = <IconCircle icon={topicIcons[topic]} tone={badge?.tone ?? "progress"} size={dotSize} />;
  const times = new Set([row.type === "run" ? row.oldest.at : at, at].map((time) => formatTime(time, job.timeZone)));
  const whenAndWho = (
    <AppText variant="detail" color="textSecondary">
      {[[...times].join(" – "), nameOf(userId), whenEntered(entry, job)].filter(Boolean).join(" · ")}
    </AppText>
  );

  if (row.type === "run") {
    return (
      <Touchable aria-expanded={row.unfolded} onPress={() => onToggle(row.key)}>
        <OnLine dot={dot} endsDay={endsDay}>
          <Row>
            <AppText variant="strong">{row.title}</AppText>
            <Icon icon={row.unfolded ? ChevronUp : ChevronDown} size={sizes.icon} color={colors.textSecondary} />
          </Row>
          {whenAndWho}
        </OnLine>
      </Touchable>
    );
  }
  return (
    <OnLine dot={row.inRun ? <View style={styles.smallDot} /> : dot} endsDay={endsDay}>
      <Row style={styles.entry}>
        <View style={styles.told}>
          {badge && (
            <Row>
              <Badge {...badge} />
            </Row>
          )}
          <AppText selectable>{text}</AppText>
          {whenAndWho}
        </View>
        {onEditNote && isNote(entry) && (
          <IconButton icon={Pencil} label={`Edit note: ${text.slice(0, 60)}`} onPress={() => onEditNote(entry.id)} />
        )}
      </Row>
    </OnLine>
  );
});

function OnLine({ dot, endsDay, children }: { dot: ReactNode; endsDay: boolean; children: ReactNode }) {
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        {dot}
        {!endsDay && <View style={styles.line} />}
      </View>
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: space.md },
  entry: { alignItems: "flex-start" },
  told: { flex: 1, gap: space.xxs },
  item: { flexDirection: "row", gap: space.md },
  rail: { width: dotSize, alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  smallDot: { width: 10, height: 10, marginVertical: 10, borderRadius: radius.pill, backgroundColor: colors.progress },
  words: { flex: 1, gap: space.xxs, paddingTop: space.xs, paddingBottom: space.lg },
});
