// How sync stands, in one line, and when it last succeeded.
import { countOf } from "@restoration/core/records/labels";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { CloudAlert, CloudCheck, CloudDownload, CloudOff, CloudUpload } from "@/constants/icons";
import { useSyncState } from "@/hooks/useSyncState";
import { useUnsent } from "@/hooks/useUnsentCount";
import { formatMoment } from "@/services/sync/describeChange";
import type { SyncState } from "@/services/sync/syncState";
import { PullProgress } from "./PullProgress";

const noticeableOffsetMs = 5 * 60_000;

function headlineOf({ failure, pullComplete }: SyncState, { waiting, rejected }: ReturnType<typeof useUnsent>) {
  const title = `${countOf(waiting, "item")} waiting to be sent`;
  if (waiting > 0) return { icon: failure ? CloudOff : CloudUpload, tone: "attention", title } as const;
  if (rejected > 0) return { icon: CloudAlert, tone: "attention", title: "Some work needs your attention" } as const;
  if (failure) return { icon: CloudOff, tone: "neutral", title: "Nothing is waiting to be sent" } as const;
  if (!pullComplete) return { icon: CloudDownload, tone: "progress", title: "Catching up" } as const;
  return { icon: CloudCheck, tone: "progress", title: "Everything is synced" } as const;
}

function troubleOf({ failure }: SyncState) {
  if (!failure) return null;
  const cause = failure.code === "offline" ? "The server cannot be reached" : failure.message;
  return `${cause}. Your work is safe on this phone, and the app keeps trying.`;
}

function versionNoticeOf({ heldCount, isOutdated }: SyncState) {
  if (isOutdated)
    return "This app is older than the server, and may not show all that colleagues record. Update it soon.";
  if (heldCount === 0) return null;
  return (
    `The server is older than this app, and cannot take ${countOf(heldCount, "change")} yet. Ask whoever runs it to ` +
    "upgrade it. Your work is safe on this phone, and is then sent by itself."
  );
}

function clockNoticeOf({ serverOffsetMs }: SyncState) {
  if (Math.abs(serverOffsetMs) < noticeableOffsetMs) return null;
  const error = `${formatDistanceStrict(serverOffsetMs, 0)} ${serverOffsetMs > 0 ? "slow" : "fast"}`;
  return `This phone's clock is ${error}. Times are corrected as they are saved, but please set it right.`;
}

export function SyncSummary() {
  const state = useSyncState((all) => all);
  const unsent = useUnsent();
  const { lastSuccessAt } = state;
  return (
    <Card>
      <ListRow
        {...headlineOf(state, unsent)}
        detail={lastSuccessAt === null ? "Not synced yet" : `Last synced ${formatMoment(lastSuccessAt)}`}
      />
      <PullProgress />
      <Notice message={troubleOf(state)} />
      <Notice message={versionNoticeOf(state)} />
      <Notice message={clockNoticeOf(state)} />
    </Card>
  );
}
