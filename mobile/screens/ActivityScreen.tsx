import Clock from "lucide-react-native/icons/clock";
import { useCallback, useMemo, useState } from "react";
import { NoteSheet } from "@/components/activity/NoteSheet";
import { TimelineItem } from "@/components/activity/TimelineItem";
import { timelineRows } from "@/components/activity/timelineRows";
import { AddButton } from "@/components/shared/AddButton";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { List } from "@/components/shared/List";
import { Page, useListPadding } from "@/components/shared/Page";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";

export function ActivityScreen() {
  const { job, activities } = useOpenJob();
  const { canEdit, lockReason } = useJobAccess(job);
  const padding = useListPadding();
  const [writing, setWriting] = useState(false);
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const rows = useMemo(() => timelineRows(activities, job.timeZone, unfolded), [activities, job.timeZone, unfolded]);
  const toggle = useCallback(
    (key: string) =>
      setUnfolded((keys) => new Set(keys.has(key) ? [...keys].filter((other) => other !== key) : [...keys, key])),
    [],
  );

  return (
    <Page scroll={false} floating={<AddButton label="Add note" disabled={!canEdit} onPress={() => setWriting(true)} />}>
      <List
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item, index }) => (
          <TimelineItem
            row={item}
            timeZone={job.timeZone}
            endsDay={(rows[index + 1]?.type ?? "day") === "day"}
            onToggle={toggle}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <EmptyMessage
            icon={Clock}
            title="Nothing has happened yet"
            message="Readings, photos, equipment and your notes appear here."
          />
        }
      />
      {writing && <NoteSheet blockedReason={lockReason} onClose={() => setWriting(false)} />}
    </Page>
  );
}
