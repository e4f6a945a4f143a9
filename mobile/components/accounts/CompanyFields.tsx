import { tempSymbols } from "@restoration/core/drying/units";
import type { Control } from "react-hook-form";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { TextField } from "@/components/shared/TextField";
import type { CompanyValues } from "./companyForm";
import { EmailField } from "./EmailField";

const optionsOf = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const lengthLabels = { m: "Metres", ft: "Feet" };
export const scaleLabels = { WME: "% WME", REF: "Reference" };

export function CompanyFields({ control }: { control: Control<CompanyValues, unknown, CompanyValues> }) {
  return (
    <>
      <Card title="Company">
        <TextField
          control={control}
          name="name"
          label="Company name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <TextField control={control} name="phone" label="Phone" optional inputMode="tel" autoComplete="tel" />
        <EmailField control={control} name="email" label="E-mail" optional />
        <TextField control={control} name="address" label="Address" optional multiline autoComplete="street-address" />
      </Card>
      <Card title="Units">
        <ChoiceField control={control} name="tempUnit" label="Temperature" options={optionsOf(tempSymbols)} />
        <ChoiceField control={control} name="lengthUnit" label="Length" options={optionsOf(lengthLabels)} />
        <ChoiceField
          control={control}
          name="moistureScale"
          label="Moisture scale"
          hint="For new reading points. Each point keeps the scale that it started with."
          options={optionsOf(scaleLabels)}
        />
      </Card>
    </>
  );
}
