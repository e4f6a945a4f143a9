import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { JobList } from "@/components/jobs/JobList";
import { statusOptions } from "@/components/jobs/jobLooks";
import { CaptureRecoveryNotice } from "@/components/photos/CaptureRecoveryNotice";
import { AddButton } from "@/components/shared/AddButton";
import { CountedTabs } from "@/components/shared/CountedTabs";
import { Header } from "@/components/shared/Header";
import { IconButton } from "@/components/shared/IconButton";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { SearchBox } from "@/components/shared/SearchBox";
import { EarlierWorkNotice } from "@/components/sync/EarlierWorkNotice";
import { PullProgress } from "@/components/sync/PullProgress";
import { SyncIcon } from "@/components/sync/SyncIcon";
import { Fan, Settings } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useCompany } from "@/hooks/useCompany";
import { afterDrawing } from "@/hooks/useIsDrawn";
import { useJobList } from "@/hooks/useJobList";
import { useSyncState } from "@/hooks/useSyncState";
import { useWorkspace } from "@/hooks/useWorkspace";
import { loadJobCode } from "@/navigation/loadJobCode";
import type { ScreenProps } from "@/navigation/routes";

const startSettlesMs = 1000;

export function JobsScreen({ navigation, route }: ScreenProps<"Jobs">) {
  const company = useCompany();
  const [chosen, setStatus] = useState(route.params?.status);
  const [search, setSearch] = useState("");
  const { status, list, loadMore } = useJobList(search.trim(), chosen);
  const pullComplete = useSyncState((state) => state.pullComplete);
  const { records } = useWorkspace();
  const deleted = route.params?.deleted;
  const forgetDeleted = useCallback(() => navigation.setParams({ deleted: undefined }), [navigation]);
  useEffect(() => deleted && navigation.addListener("blur", forgetDeleted), [navigation, deleted, forgetDeleted]);
  // A deletion that the server refuses brings the job back.
  useEffect(
    () =>
      deleted &&
      records.subscribe((changed) => {
        if (changed.some(({ id, deletedAt }) => id === deleted.jobId && !deletedAt)) forgetDeleted();
      }),
    [records, deleted, forgetDeleted],
  );
  useEffect(() => afterDrawing(loadJobCode, startSettlesMs), []);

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
        message={deleted && `The job for ${deleted.clientName} was deleted.`}
        action={{ label: "Dismiss", onPress: forgetDeleted }}
      />
      <CaptureRecoveryNotice />
      <EarlierWorkNotice />
      {!pullComplete && (
        <View style={styles.pull}>
          <PullProgress />
        </View>
      )}
      {list && <JobList list={list} onEndReached={loadMore} onShow={setStatus} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  pull: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
