import { formatTime, phoneTimeZone, zoneName } from "@restoration/core/drying/calendar";
import { timeZoneName } from "@restoration/core/records/fields";
import allZones from "@vvo/tzdb/time-zones-names.json";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { AppText } from "@/components/shared/AppText";
import { ListRow } from "@/components/shared/ListRow";
import { Sheet } from "@/components/shared/Sheet";
import { TextField } from "@/components/shared/TextField";
import { Globe } from "@/constants/icons";
import { useNow } from "@/hooks/useNow";
import type { JobFormState } from "./jobFormValues";

/** North Americans know their zones by these names, and not by a city. */
const regions: Record<string, string | undefined> = {
  "America/New_York": "Eastern",
  "America/Chicago": "Central",
  "America/Denver": "Mountain",
  "America/Phoenix": "Arizona",
  "America/Los_Angeles": "Pacific",
  "America/Anchorage": "Alaska",
  "Pacific/Honolulu": "Hawaii",
  "America/Halifax": "Atlantic",
};
const mostShown = 12;

const titleOf = (zone: string) => (regions[zone] ? `${zoneName(zone)} (${regions[zone]})` : zoneName(zone));
const bare = (text: string) =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z]/g, "");

function zonesMatching(typed: string) {
  const wanted = bare(typed);
  const zones = new Set([phoneTimeZone(), ...Object.keys(regions), ...(wanted ? [...allZones, "UTC"] : [])]);
  return [...zones]
    .filter((zone) => bare(zone + (regions[zone] ?? "")).includes(wanted))
    .slice(0, mostShown)
    .filter((zone) => timeZoneName.safeParse(zone).success);
}

function ZoneSheet({ now, onChoose, onClose }: { now: number; onChoose: (zone: string) => void; onClose: () => void }) {
  const { control } = useForm({ defaultValues: { city: "" } });
  const zones = zonesMatching(useWatch({ control, name: "city" }));
  return (
    <Sheet title="Time zone of the site" onClose={onClose}>
      <TextField
        control={control}
        name="city"
        label="Find a city"
        autoCorrect={false}
        hint="Days and times, also those already logged, are shown in this zone"
      />
      {zones.map((zone) => (
        <ListRow
          key={zone}
          title={titleOf(zone)}
          detail={`${formatTime(now, zone)} now`}
          onPress={() => onChoose(zone)}
        />
      ))}
      {zones.length === 0 && <AppText color="textSecondary">No zone has that name. Try a large city nearby.</AppText>}
    </Sheet>
  );
}

export function TimeZoneField({ form: { control } }: { form: JobFormState }) {
  const { value, onChange } = useController({ control, name: "timeZone" }).field;
  const now = useNow();
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  function choose(zone: string) {
    onChange(zone);
    close();
  }
  return (
    <>
      <ListRow
        icon={Globe}
        tone="progress"
        title="Time zone"
        detail={`${titleOf(value)} · ${formatTime(now, value)} now`}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ZoneSheet now={now} onChoose={choose} onClose={close} />}
    </>
  );
}
