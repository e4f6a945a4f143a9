import { correctionsIn } from "@restoration/core/records/claimChanges";
import { useCallback, useMemo, useState } from "react";
import { NoteSheet } from "@/components/activity/NoteSheet";
import { TimelineItem } from "@/components/activity/TimelineItem";
import { timelineRows } from "@/components/activity/timelineRows";
import { AddButton } from "@/components/shared/AddButton";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { List } from "@/components/shared/List";
import { Page, useListPadding } from "@/components/shared/Page";
import { Clock } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";

export function ActivityScreen() {
  const { job, activities, reports } = useOpenJob();
  const { canEdit } = useJobAccess(job);
  const padding = useListPadding();
  const [writing, setWriting] = useState<{ noteId?: string }>();
  const editNote = useCallback((noteId: string) => setWriting({ noteId }), []);
  const corrections = useMemo(() => correctionsIn({ activities, reports }), [activities, reports]);
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const rows = useMemo(() => timelineRows(activities, job.timeZone, unfolded), [activities, job.timeZone, unfolded]);
  const toggle = useCallback(
    (key: string) =>
      setUnfolded((keys) => new Set(keys.has(key) ? [...keys].filter((other) => other !== key) : [...keys, key])),
    [],
  );

  return (
    <Page scroll={false} floating={<AddButton label="Add note" disabled={!canEdit} onPress={() => setWriting({})} />}>
      <List
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item, index }) => (
          <TimelineItem
            row={item}
            job={job}
            isCorrection={item.type === "entry" && corrections.has(item.activity)}
            endsDay={(rows[index + 1]?.type ?? "day") === "day"}
            onToggle={toggle}
            onEditNote={canEdit ? editNote : undefined}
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
      {writing && <NoteSheet {...writing} onClose={() => setWriting(undefined)} />}
    </Page>
  );
}
