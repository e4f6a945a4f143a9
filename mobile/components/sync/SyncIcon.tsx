// Whether the work is safe on the server, with the count of what is not. It opens the Sync screen.
import { useNavigation } from "@react-navigation/native";
import { countOf } from "@restoration/core/records/labels";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Icon } from "@/components/shared/Icon";
import { Touchable } from "@/components/shared/Touchable";
import { CloudAlert, CloudCheck, CloudDownload, CloudOff, CloudUpload } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { useSyncState } from "@/hooks/useSyncState";
import { useUnsent } from "@/hooks/useUnsentCount";
import { isJobWhole } from "@/services/sync/syncState";

interface Props {
  /** Counts only this job's work. */
  jobId?: string;
  onDark?: boolean;
}

function useAppearance({ jobId, onDark }: Props) {
  const { waiting, rejected } = useUnsent(jobId);
  // A list would say this on every row, so only a header does.
  const isFailing = useSyncState((state) => Boolean(onDark && state.failure));
  const isReceiving = useSyncState((state) => (jobId ? !isJobWhole(state, jobId) : !state.pullComplete));
  const count = waiting + rejected;

  if (rejected > 0) {
    const alsoWaiting = waiting > 0 ? `, ${waiting} pending` : "";
    return { icon: CloudAlert, count, words: `${countOf(rejected, "change")} not accepted${alsoWaiting}` };
  }
  if (waiting > 0) return { icon: isFailing ? CloudOff : CloudUpload, count, words: `${waiting} pending` };
  if (isFailing) return { icon: CloudOff, count, words: "not connected, nothing waiting" };
  return isReceiving
    ? { icon: CloudDownload, count, words: "receiving" }
    : { icon: CloudCheck, count, words: "up to date" };
}

export function SyncIcon({ jobId, onDark }: Props) {
  const navigation = useNavigation();
  const { icon, count, words } = useAppearance({ jobId, onDark });
  const [calm, urgent] = onDark ? [colors.onPrimary, colors.onPrimaryAccent] : [colors.progress, colors.attention];
  const color = count > 0 ? urgent : calm;

  return (
    <Touchable
      aria-label={`Sync: ${words}`}
      onPress={() => navigation.navigate("Sync")}
      style={[styles.button, onDark && styles.onDark]}
    >
      <Icon icon={icon} size={sizes.icon} color={color} />
      {count > 0 && (
        <AppText variant="label" style={{ color: onDark ? calm : urgent }}>
          {count > 99 ? "99+" : count}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  onDark: { backgroundColor: colors.onPrimaryFill },
});
