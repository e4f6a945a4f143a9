import { useEffect, useState } from "react";
import { Button } from "@/components/shared/Button";
import { useWorkspace } from "@/hooks/useWorkspace";

const doubleTapMs = 600;

/** It appears where Next was, so it waits out a double tap, which would end the visit with its summary unseen. */
export function DoneButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  const { clock } = useWorkspace();
  const [ready, setReady] = useState(false);
  useEffect(() => clock.schedule(doubleTapMs, () => setReady(true)), [clock]);
  return <Button label="Done" disabled={!ready} {...{ busy, onPress }} />;
}
