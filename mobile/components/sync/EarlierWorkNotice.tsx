// Work from before a restore waits on this phone until its user has proved their address again.
import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { Notice } from "@/components/shared/Notice";
import { appSession } from "@/stores/appSession";

export function EarlierWorkNotice() {
  const navigation = useNavigation();
  const { needsProof } = useStore(appSession().earlierWork.state);
  return (
    <Notice
      strip
      tone="attention"
      message={
        needsProof ? "This phone holds jobs that the server has lost. Confirm your e-mail to bring them back." : null
      }
      action={{ label: "Open Settings", onPress: () => navigation.navigate("Settings") }}
    />
  );
}
