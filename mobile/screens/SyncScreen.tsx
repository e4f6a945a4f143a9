// What is waiting, what was not accepted and why, and when the phone last synced.
import { UploadList } from "@/components/photos/UploadList";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Header } from "@/components/shared/Header";
import { Page } from "@/components/shared/Page";
import { ChangeRow } from "@/components/sync/ChangeRow";
import { RefusedDeletionCard } from "@/components/sync/RefusedDeletionCard";
import { RejectedCard } from "@/components/sync/RejectedCard";
import { SyncSummary } from "@/components/sync/SyncSummary";
import { RefreshCw } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useCompany } from "@/hooks/useCompany";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useSyncState } from "@/hooks/useSyncState";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";
import { unsentWorkQuery } from "@/services/live/queries";
import { sendEverything } from "@/services/sync/sendEverything";

export function SyncScreen({ navigation }: ScreenProps<"Sync">) {
  const workspace = useWorkspace();
  const { waiting = [], rejected = [] } = useLiveQuery(unsentWorkQuery(useCompany())) ?? {};
  const unlisted = useSyncState((state) => state.pendingCount) - waiting.length;
  const syncAtOnce = useAction(() => sendEverything(workspace));

  return (
    <Page
      header={<Header title="Sync" onBack={navigation.goBack} />}
      footer={
        <Button
          variant={rejected.length > 0 ? "secondary" : "primary"}
          label="Sync now"
          icon={RefreshCw}
          busy={syncAtOnce.busy}
          onPress={syncAtOnce.run}
        />
      }
    >
      <SyncSummary />
      {rejected.length > 0 && (
        <AppText role="heading" variant="label" color="textSecondary">
          Not accepted, and kept on this phone
        </AppText>
      )}
      {rejected.map((group) =>
        group.deletion ? (
          <RefusedDeletionCard key={group.key} group={group} deletion={group.deletion} />
        ) : (
          <RejectedCard key={group.key} group={group} />
        ),
      )}
      {waiting.length > 0 && (
        <Card title="Waiting to be sent">
          {waiting.map((change) => (
            <ChangeRow key={change.sequence} change={change} />
          ))}
          {unlisted > 0 && (
            <AppText variant="detail" color="textSecondary">{`And ${unlisted.toLocaleString("en-US")} more`}</AppText>
          )}
        </Card>
      )}
      <UploadList />
    </Page>
  );
}
