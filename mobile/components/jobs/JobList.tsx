import { useNavigation } from "@react-navigation/native";
import type { Job, JobStatus } from "@restoration/core/records/job";
import { countOf, statusLabels } from "@restoration/core/records/labels";
import type { FlashListRef } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { List } from "@/components/shared/List";
import { useListPadding } from "@/components/shared/Page";
import { TodayLink } from "@/components/today/TodayLink";
import { space } from "@/constants/theme";
import type { ListedJobs } from "@/hooks/useJobList";
import { JobCard } from "./JobCard";
import { JobsPrefetch } from "./JobsPrefetch";
import { NoJobs } from "./NoJobs";

interface Props {
  list: ListedJobs;
  onEndReached: () => void;
  onShow: (status: JobStatus) => void;
}

/** Apart from its screen, so that a key typed in the search box does not lay the rows out again. */
export const JobList = memo(function JobList({ list: { jobs, status, search, counts }, onEndReached, onShow }: Props) {
  const navigation = useNavigation();
  const open = useCallback((jobId: string) => navigation.navigate("JobDetail", { jobId }), [navigation]);
  const renderItem = useCallback(({ item }: { item: Job }) => <JobCard job={item} onOpen={open} />, [open]);
  const rows = useRef<FlashListRef<Job>>(null);
  // Another tab or search starts from the top. The list stays mounted, because measuring a new one is slow.
  useEffect(() => rows.current?.scrollToOffset({ offset: 0, animated: false }), [status, search]);

  return (
    <>
      <JobsPrefetch jobIds={jobs.map(({ id }) => id)} />
      <List
        ref={rows}
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={renderItem}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useListPadding()}
        ListHeaderComponent={
          <>
            {!search && <TodayLink counts={counts} />}
            {jobs.length > 0 && (
              <AppText variant="detail" color="textSecondary" style={styles.count}>
                {countOf(counts[status], `${statusLabels[status].toLowerCase()} job`)}
                {search ? " found" : ", newest first"}
              </AppText>
            )}
          </>
        }
        ListEmptyComponent={<NoJobs {...{ status, search, counts, onShow }} />}
      />
    </>
  );
});

const styles = StyleSheet.create({ count: { marginBottom: space.md } });
