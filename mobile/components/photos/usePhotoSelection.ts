import { useCallback, useState } from "react";

/** `selected` is null until selecting begins. */
export function usePhotoSelection() {
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);
  const select = useCallback(
    (ids: readonly string[], isOn: boolean) =>
      setSelected(
        (held) => new Set(isOn ? [...(held ?? []), ...ids] : [...(held ?? [])].filter((id) => !ids.includes(id))),
      ),
    [],
  );
  return { selected, select, start: () => setSelected(new Set()), stop: () => setSelected(null) };
}

export type PhotoSelection = ReturnType<typeof usePhotoSelection>;
