import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "@/components/shared/Button";
import { IconButton } from "@/components/shared/IconButton";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { LocateFixed, MapPin, X } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { readPosition, type Position } from "@/platform/location";
import type { JobFormState } from "./jobFormValues";
import { positionText } from "./jobLooks";

const setbacks = {
  denied: "Location permission is denied, so type the address by hand. You can allow location in Settings.",
  unavailable: "No position was found. Check that location is on and try outdoors, or just type the address.",
};

export function PositionField({ form }: { form: JobFormState }) {
  const [lat, lng] = useWatch({ control: form.control, name: ["lat", "lng"] });
  const [setback, setSetback] = useState<string | null>(null);

  function hold(position: Position | null) {
    form.setValue("lat", position?.lat ?? null, { shouldDirty: true });
    form.setValue("lng", position?.lng ?? null, { shouldDirty: true });
  }

  const locate = useAction(async () => {
    setSetback(null);
    const position = await readPosition();
    if (typeof position === "string") {
      setSetback(setbacks[position]);
      return false;
    }
    hold(position);
    return true;
  });

  if (lat !== null && lng !== null) {
    return (
      <ListRow
        icon={MapPin}
        tone="progress"
        title="GPS position"
        detail={positionText(lat, lng)}
        trailing={<IconButton icon={X} label="Remove GPS position" onPress={() => hold(null)} />}
      />
    );
  }
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={LocateFixed}
        label="Use my location"
        busy={locate.busy}
        onPress={locate.run}
      />
      <Notice message={setback ?? locate.error} />
    </>
  );
}
