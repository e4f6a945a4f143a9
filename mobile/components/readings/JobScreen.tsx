import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Page } from "@/components/shared/Page";
import { useHeldJobLog } from "@/hooks/useJobLog";

interface Props {
  jobId: string;
  title: string;
  children: (log: JobLog) => ReactNode;
}

/** A screen opened over a job, which a colleague may delete meanwhile. */
export function JobScreen({ jobId, title, children }: Props) {
  const navigation = useNavigation();
  const { log, gone } = useHeldJobLog(jobId);
  if (log) return children(log);
  return (
    <Page header={<Header title={title} onBack={navigation.goBack} />}>
      {gone ? (
        <EmptyMessage icon={Trash} title="This job has been deleted" message="Go back to choose another." />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
