// The Readings tab: the list by chamber and date, the grid by visit, each point's chart, and the air log.
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { StartVisitButton } from "@/components/progress/StartVisitButton";
import { AirCard } from "@/components/readings/AirCard";
import { GroupHeading } from "@/components/readings/GroupHeading";
import { PointCard } from "@/components/readings/PointCard";
import { ReadingRow } from "@/components/readings/ReadingRow";
import { rowsOfView, type ReadingsRow } from "@/components/readings/readingRows";
import { VisitCard } from "@/components/readings/VisitCard";
import { VisitGrid } from "@/components/readings/VisitGrid";
import { AddButton } from "@/components/shared/AddButton";
import { Choice } from "@/components/shared/Choice";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { List } from "@/components/shared/List";
import { Page, useListPadding } from "@/components/shared/Page";
import { CalendarDays, ChartLine, Droplets, Wind } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";
import type { JobTabProps } from "@/navigation/routes";

const views = [
  { value: "list", label: "Moisture" },
  { value: "visits", label: "Visits" },
  { value: "charts", label: "Charts" },
  { value: "air", label: "Air" },
] as const;

const addReading = { label: "Add reading", screen: "ReadingForm" } as const;
const additions = {
  list: addReading,
  visits: { label: "Add past visit", screen: "VisitForm" },
  charts: addReading,
  air: { label: "Add air reading", screen: "AirReadingForm" },
} as const;

const whenEmpty = {
  list: {
    icon: Droplets,
    title: "No readings yet",
    message: "Add the first reading. You can name its point as you go.",
  },
  visits: {
    icon: CalendarDays,
    title: "No visits yet",
    message: "Start a visit on site, or add a past one from your notes.",
  },
  charts: {
    icon: ChartLine,
    title: "No points yet",
    message: "Add a reading, and its point gets a drying chart here.",
  },
  air: {
    icon: Wind,
    title: "No air readings yet",
    message: "Add the air in a chamber, outside, in an unaffected area or at a dehumidifier's outlet.",
  },
};

export function ReadingsScreen({ navigation, route }: JobTabProps<"Readings">) {
  const log = useOpenJob();
  const { job } = log;
  const { canEdit } = useJobAccess(job);
  const view = route.params?.view ?? "list";
  const rows = useMemo(() => rowsOfView[view](log), [view, log]);

  function renderRow({ item }: { item: ReadingsRow }) {
    const { key, ...row } = item;
    switch (row.kind) {
      case "heading":
        return <GroupHeading {...row} />;
      case "reading":
        return <ReadingRow {...row} timeZone={job.timeZone} canEdit={canEdit} />;
      case "grid":
        return <VisitGrid key={key} {...row} job={job} canEdit={canEdit} />;
      case "visit":
        return <VisitCard {...row} job={job} canEdit={canEdit} />;
      case "point":
        return <PointCard {...row} job={job} canEdit={canEdit} />;
      case "air":
        return <AirCard {...row} job={job} canEdit={canEdit} />;
    }
  }

  const addButton = (
    <AddButton
      label={additions[view].label}
      disabled={!canEdit}
      onPress={() => navigation.navigate(additions[view].screen, { jobId: job.id })}
    />
  );
  return (
    <Page scroll={false} floating={addButton}>
      <View style={styles.views}>
        <Choice
          label="View"
          options={views}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      </View>
      <List
        key={view}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...useListPadding(), paddingTop: 0 }}
        ListHeaderComponent={
          log.points.length > 0 ? (
            <View style={styles.visit}>
              <StartVisitButton log={log} variant="secondary" />
            </View>
          ) : null
        }
        ListEmptyComponent={<EmptyMessage {...whenEmpty[view]} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  visit: { paddingBottom: space.md },
});
