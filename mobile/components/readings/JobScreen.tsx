import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReactNode } from "react";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Page } from "@/components/shared/Page";
import { CloudDownload, Trash } from "@/constants/icons";
import { useHeldJobLog } from "@/hooks/useJobLog";
import { useLastKnown } from "@/hooks/useLiveQuery";
import { useIsArriving } from "@/hooks/useSyncState";

interface Props {
  jobId: string;
  title: string;
  /** For a screen that states the job's figures. Once open it stays so, with whatever is typed on it. */
  needsWholeJob?: boolean;
  children: (log: JobLog) => ReactNode;
}

/** A screen opened over a job, which a colleague may delete meanwhile. */
export function JobScreen({ jobId, title, needsWholeJob, children }: Props) {
  const navigation = useNavigation();
  const { log, gone } = useHeldJobLog(jobId);
  const isArriving = useIsArriving(jobId);
  const mayOpen = useLastKnown(!needsWholeJob || !isArriving || undefined);
  if (log && mayOpen) return children(log);
  return (
    <Page header={<Header title={title} onBack={navigation.goBack} />}>
      {gone ? (
        <EmptyMessage icon={Trash} title="This job has been deleted" message="Go back to choose another." />
      ) : log ? (
        <EmptyMessage
          icon={CloudDownload}
          title="This job is still arriving"
          message="This opens once all of it is here. That needs a signal."
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
