// Shown while the phone is still receiving the company's records, as on a first sync. The app works meanwhile.
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { space } from "@/constants/theme";
import { useSyncState } from "@/hooks/useSyncState";

export function PullProgress() {
  const fraction = useSyncState((state) => (state.pullComplete ? null : state.pullProgress));
  const isRecovering = useSyncState((state) => state.recovering);
  const isPaused = useSyncState((state) => state.failure !== null);
  if (fraction === null) return null;

  const label = isRecovering ? "Sending back what the server lost" : "Receiving your company's records";
  return (
    <View style={styles.block}>
      <AppText variant="detail" color="textSecondary">
        {label}: {isPaused ? "paused until the server answers" : `${Math.floor(fraction * 100)} %`}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
