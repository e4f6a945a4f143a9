import type { Job } from "@restoration/core/records/job";
import { countOf, statusLabels } from "@restoration/core/records/labels";
import type { FlashListRef } from "@shopify/flash-list";
import Fan from "lucide-react-native/icons/fan";
import Settings from "lucide-react-native/icons/settings";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { JobCard } from "@/components/jobs/JobCard";
import { statusOptions } from "@/components/jobs/jobLooks";
import { NoJobs } from "@/components/jobs/NoJobs";
import { CaptureRecoveryNotice } from "@/components/photos/CaptureRecoveryNotice";
import { AddButton } from "@/components/shared/AddButton";
import { AppText } from "@/components/shared/AppText";
import { CountedTabs } from "@/components/shared/CountedTabs";
import { Header } from "@/components/shared/Header";
import { IconButton } from "@/components/shared/IconButton";
import { List } from "@/components/shared/List";
import { Notice } from "@/components/shared/Notice";
import { Page, useListPadding } from "@/components/shared/Page";
import { SearchBox } from "@/components/shared/SearchBox";
import { EarlierWorkNotice } from "@/components/sync/EarlierWorkNotice";
import { PullProgress } from "@/components/sync/PullProgress";
import { SyncIcon } from "@/components/sync/SyncIcon";
import { TodayLink } from "@/components/today/TodayLink";
import { space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";
import { useJobList } from "@/hooks/useJobList";
import { useSyncState } from "@/hooks/useSyncState";
import type { ScreenProps } from "@/navigation/routes";

export function JobsScreen({ navigation, route }: ScreenProps<"Jobs">) {
  const company = useCompany();
  const [status, setStatus] = useState(route.params?.status ?? "open");
  const [search, setSearch] = useState("");
  const { list, loadMore } = useJobList(status, search.trim());
  const pullComplete = useSyncState((state) => state.pullComplete);
  const padding = useListPadding();
  const deletedClient = route.params?.deletedClient;
  const forgetDeleted = useCallback(() => navigation.setParams({ deletedClient: undefined }), [navigation]);
  const open = useCallback((jobId: string) => navigation.navigate("JobDetail", { jobId }), [navigation]);
  useEffect(
    () => (deletedClient ? navigation.addListener("blur", forgetDeleted) : undefined),
    [navigation, deletedClient, forgetDeleted],
  );
  const rows = useRef<FlashListRef<Job>>(null);
  // Another tab or search starts from the top. The list stays mounted, because measuring a new one is slow.
  useEffect(() => rows.current?.scrollToOffset({ offset: 0, animated: false }), [list?.status, list?.search]);

  const header = (
    <Header
      title="Jobs"
      subtitle={company.name}
      actions={
        <>
          <SyncIcon onDark />
          <IconButton onDark icon={Fan} label="Equipment" onPress={() => navigation.navigate("Equipment")} />
          <IconButton onDark icon={Settings} label="Settings" onPress={() => navigation.navigate("Settings")} />
        </>
      }
    >
      <SearchBox
        label="Search jobs"
        placeholder="Client, address, claim or unit"
        value={search}
        onChangeText={setSearch}
      />
      <CountedTabs
        tabs={statusOptions.map((tab) => ({ ...tab, count: list?.counts[tab.value] }))}
        value={status}
        onChange={setStatus}
      />
    </Header>
  );

  return (
    <Page
      scroll={false}
      header={header}
      floating={<AddButton label="New job" onPress={() => navigation.navigate("JobForm")} />}
    >
      <Notice
        strip
        message={deletedClient && `The job for ${deletedClient} was deleted.`}
        action={{ label: "Dismiss", onPress: forgetDeleted }}
      />
      <CaptureRecoveryNotice />
      <EarlierWorkNotice />
      {!pullComplete && (
        <View style={styles.pull}>
          <PullProgress />
        </View>
      )}
      {list && (
        <List
          ref={rows}
          data={list.jobs}
          keyExtractor={(job) => job.id}
          renderItem={({ item }) => <JobCard job={item} onOpen={open} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={padding}
          ListHeaderComponent={
            <>
              {!list.search && <TodayLink counts={list.counts} />}
              {list.jobs.length > 0 && (
                <AppText variant="detail" color="textSecondary" style={styles.count}>
                  {countOf(list.counts[list.status], `${statusLabels[list.status].toLowerCase()} job`)}
                  {list.search ? " found" : ", newest first"}
                </AppText>
              )}
            </>
          }
          ListEmptyComponent={
            <NoJobs status={list.status} search={list.search} counts={list.counts} onShow={setStatus} />
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pull: { paddingHorizontal: space.gutter, paddingTop: space.md },
  count: { marginBottom: space.md },
});
