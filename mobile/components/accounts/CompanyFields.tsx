import { LogoField } from "@/components/photos/LogoField";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { TextField } from "@/components/shared/TextField";
import { EmailField } from "./EmailField";
import { unitLabels } from "./unitLabels";
import type { CompanyForm } from "./useCompanyForm";

export function CompanyFields({ company, savedLogoUri }: { company: CompanyForm; savedLogoUri?: string | null }) {
  const { control } = company.form;
  const unit = (name: keyof typeof unitLabels) => {
    const options = Object.entries(unitLabels[name]).map(([value, label]) => ({ value, label }));
    return { control, name, options };
  };
  return (
    <>
      <Card title="Name and units">
        <TextField
          control={control}
          name="name"
          label="Company name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <ChoiceField {...unit("tempUnit")} label="Temperature" />
        <ChoiceField {...unit("lengthUnit")} label="Length" />
        <ChoiceField
          {...unit("moistureScale")}
          label="Moisture scale"
          hint="For new reading points. Each point keeps the scale that it started with."
        />
      </Card>
      <Card title="At the head of your reports">
        <TextField control={control} name="phone" label="Phone" optional inputMode="tel" autoComplete="tel" />
        <EmailField control={control} name="email" label="E-mail" optional />
        <TextField control={control} name="address" label="Address" optional multiline autoComplete="street-address" />
        <LogoField value={company.logo} onChange={company.chooseLogo} savedUri={savedLogoUri} />
      </Card>
    </>
  );
}
