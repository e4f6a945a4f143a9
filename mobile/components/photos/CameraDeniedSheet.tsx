import { useState } from "react";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { Sheet } from "@/components/shared/Sheet";
import { Images, Settings } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { openSystemSettings } from "@/platform/systemSettings";

const inBrowser = "In a browser, open the site settings beside the address bar and allow the camera.";

export function CameraDeniedSheet({ onLibrary, onClose }: { onLibrary: () => void; onClose: () => void }) {
  const [directions, setDirections] = useState<string>();
  const settings = useAction(async () => ((await openSystemSettings()) ? onClose() : setDirections(inBrowser)));

  return (
    <Sheet title="Camera permission is off" onClose={onClose}>
      <AppText>
        To take photos of the job, allow the camera in Settings. You can still add photos from your library.
      </AppText>
      <Notice message={settings.error ?? directions} />
      <Button icon={Images} label="Choose from library" onPress={onLibrary} />
      <Button icon={Settings} variant="secondary" label="Open Settings" onPress={settings.run} />
    </Sheet>
  );
}
