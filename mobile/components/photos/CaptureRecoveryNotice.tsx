import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/shared/Notice";
import { useWorkspace } from "@/hooks/useWorkspace";

/** For the first screen: finishes a batch of photos that the app was closed in the middle of, and says so. */
export function CaptureRecoveryNotice() {
  const { photos, reportError } = useWorkspace();
  const navigation = useNavigation();
  const recovery = useStore(photos.state, (state) => state.recovery);
  useEffect(() => void photos.recover().catch(reportError), [photos, reportError]);
  if (!recovery) return null;

  const open = () => {
    photos.dismissRecovery();
    navigation.navigate("JobDetail", { jobId: recovery.jobId, screen: "Photos" });
  };
  return <Notice strip message={recovery.message} action={{ label: "See photos", onPress: open }} />;
}
