// Every open and drying job, the most pressing first.
import { useIsFocused } from "@react-navigation/native";
import { byNeed, needOf, type JobNeed, type Need } from "@restoration/core/drying/need";
import { countOf } from "@restoration/core/records/labels";
import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { JobsPrefetch } from "@/components/jobs/JobsPrefetch";
import { Card } from "@/components/shared/Card";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { Header } from "@/components/shared/Header";
import { List } from "@/components/shared/List";
import { Loading } from "@/components/shared/Loading";
import { Page, useListPadding } from "@/components/shared/Page";
import { JobsArrivingBanner } from "@/components/sync/ArrivingBanner";
import { SyncIcon } from "@/components/sync/SyncIcon";
import { isPressing, NeedCard } from "@/components/today/NeedCard";
import { CalendarCheck } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useMemberName } from "@/hooks/useMembers";
import { useNow } from "@/hooks/useNow";
import { useSyncState } from "@/hooks/useSyncState";
import type { ScreenProps } from "@/navigation/routes";
import { todayQuery } from "@/services/jobs/today";
import { isJobWhole } from "@/services/sync/syncState";

export function TodayScreen({ navigation }: ScreenProps<"Today">) {
  const standings = useLiveQuery(todayQuery(), { inView: useIsFocused() });
  const now = useNow();
  const nameOf = useMemberName();
  // Part of a job would look overdue.
  const whole = useSyncState(useShallow((state) => standings?.filter(({ job }) => isJobWhole(state, job.id))));
  const jobs = useMemo(() => whole?.map((each) => needOf(each, now, nameOf)).sort(byNeed), [whole, now, nameOf]);
  const open = useCallback((jobId: string) => navigation.navigate("JobDetail", { jobId }), [navigation]);
  const padding = useListPadding();
  const subtitle = jobs && countOf(jobs.length, "active job");

  return (
    <Page
      scroll={false}
      header={<Header title="Today" subtitle={subtitle} onBack={navigation.goBack} actions={<SyncIcon onDark />} />}
    >
      <JobsArrivingBanner />
      {jobs && <JobsPrefetch jobIds={jobs.map(({ job }) => job.id)} />}
      {jobs ? (
        <List
          data={jobs}
          keyExtractor={({ job }) => job.id}
          renderItem={({ item }) => <NeedCard item={item} onOpen={open} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          ListHeaderComponent={jobs.length > 0 ? <Tally jobs={jobs} /> : null}
          ListEmptyComponent={
            <EmptyMessage icon={CalendarCheck} title="No active jobs" message="Go back to Jobs to add one." />
          }
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}

function Tally({ jobs }: { jobs: JobNeed[] }) {
  const count = (fits: (need: Need) => boolean) => String(jobs.filter(({ need }) => fits(need)).length);
  return (
    <Card style={styles.tally}>
      <FigureStrip
        figures={[
          { caption: "Need attention", value: count(isPressing), tone: "attention" },
          { caption: "Due", value: count((need) => need === "due") },
          { caption: "In hand", value: count((need) => need !== "due" && !isPressing(need)), tone: "progress" },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ tally: { padding: space.xs, marginBottom: space.md } });
