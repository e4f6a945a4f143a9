import { useState } from "react";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { TextField } from "@/components/shared/TextField";
import { Plus } from "@/constants/icons";
import type { JobFormState } from "./jobFormValues";

const asCode = { autoCapitalize: "characters", autoCorrect: false } as const;

interface Props {
  form: JobFormState;
  startOpen: boolean;
  autoFocus?: boolean;
}

/** Folded away on a new job: the claim is seldom known on the doorstep. */
export function ClaimFields({ form: { control }, startOpen, autoFocus }: Props) {
  const [open, setOpen] = useState(startOpen);
  if (!open) return <Button variant="secondary" icon={Plus} label="Add claim details" onPress={() => setOpen(true)} />;

  return (
    <Card title="Claim">
      <TextField control={control} name="insurer" label="Insurer" optional autoCapitalize="words" />
      <TextField control={control} name="claimNumber" label="Claim number" optional autoFocus={autoFocus} {...asCode} />
      <TextField control={control} name="policyNumber" label="Policy number" optional {...asCode} />
      <TextField control={control} name="adjuster" label="Adjuster" optional autoCapitalize="words" />
      <TextField control={control} name="cause" label="Cause of loss" optional />
    </Card>
  );
}
