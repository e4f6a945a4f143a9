import { formatTime, formatFullDay } from "@restoration/core/drying/calendar";
import { topicOf, type EntryTopic } from "@restoration/core/records/activity";
import { countOf } from "@restoration/core/records/labels";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Clock from "lucide-react-native/icons/clock";
import Crosshair from "lucide-react-native/icons/crosshair";
import Droplets from "lucide-react-native/icons/droplets";
import Fan from "lucide-react-native/icons/fan";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import LockOpen from "lucide-react-native/icons/lock-open";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Signature from "lucide-react-native/icons/signature";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { IconCircle } from "@/components/shared/IconCircle";
import { Row } from "@/components/shared/Row";
import { Touchable } from "@/components/shared/Touchable";
import { colors, radius, sizes, space } from "@/constants/theme";
import { useMemberName } from "@/hooks/useMembers";
import type { TimelineRow } from "./timelineRows";

const topicIcons: Record<EntryTopic, LucideIcon> = {
  job: Flag,
  clock: Clock,
  point: Crosshair,
  visit: ClipboardList,
  created: Flag,
  form: Signature,
  photo: Camera,
  reading: Droplets,
  equipment: Fan,
  note: MessageSquareText,
  report: FileText,
  unlock: LockOpen,
};
const markLabels = {
  correction: "Correction",
  claimChange: "Claim detail",
  internal: "Internal",
  replacedNotes: "Text replaced by a later edit",
};
const dotSize = 32;

interface Props {
  row: TimelineRow;
  timeZone: string;
  /** The line between dots stops at the end of a day. */
  endsDay: boolean;
  onToggle: (key: string) => void;
}

export const TimelineItem = memo(function TimelineItem({ row, timeZone, endsDay, onToggle }: Props) {
  const nameOf = useMemberName();
  if (row.type === "day") {
    return (
      <AppText role="heading" variant="label" color="textSecondary" style={styles.day}>
        {formatFullDay(row.day)}
      </AppText>
    );
  }

  const entry = row.type === "run" ? row.newest : row.activity;
  const { mark, text, at, userId } = entry;
  const topic = topicOf(entry);
  const dot = <IconCircle icon={topicIcons[topic]} tone={mark ? "attention" : "progress"} size={dotSize} />;
  const times = new Set([row.type === "run" ? row.oldest.at : at, at].map((time) => formatTime(time, timeZone)));
  const whenAndWho = (
    <AppText variant="detail" color="textSecondary">
      {[...times].join(" – ")} · {nameOf(userId)}
    </AppText>
  );

  if (row.type === "run") {
    const Chevron = row.unfolded ? ChevronUp : ChevronDown;
    return (
      <Touchable aria-expanded={row.unfolded} onPress={() => onToggle(row.key)}>
        <OnLine dot={dot} endsDay={endsDay}>
          <Row>
            <AppText variant="strong">{countOf(row.count, topic)}</AppText>
            <Chevron size={sizes.icon} color={colors.textSecondary} />
          </Row>
          {whenAndWho}
        </OnLine>
      </Touchable>
    );
  }
  return (
    <OnLine dot={row.inRun ? <View style={styles.smallDot} /> : dot} endsDay={endsDay}>
      {mark && (
        <Row>
          <Badge tone="attention" label={markLabels[mark]} />
        </Row>
      )}
      <AppText selectable>{text}</AppText>
      {whenAndWho}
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
  item: { flexDirection: "row", gap: space.md },
  rail: { width: dotSize, alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  smallDot: { width: 10, height: 10, marginVertical: 10, borderRadius: radius.pill, backgroundColor: colors.progress },
  words: { flex: 1, gap: space.xxs, paddingTop: space.xs, paddingBottom: space.lg },
});
