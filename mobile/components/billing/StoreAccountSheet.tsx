import { zodResolver } from "@hookform/resolvers/zod";
import { nameText } from "@restoration/core/records/fields";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { FormSheet } from "@/components/shared/FormSheet";
import { TextField } from "@/components/shared/TextField";

const schema = z.object({ name: nameText });

interface Props {
  name: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function StoreAccountSheet({ name, onSave, onClose }: Props) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name } });
  return (
    <FormSheet title="Store account" form={form} onSubmit={(valid) => onSave(valid.name)} onClose={onClose}>
      <TextField
        optional
        control={form.control}
        name="name"
        label="Account name"
        autoCapitalize="none"
        hint="Phones that give the same name share one store account. Leave it empty for your own."
      />
    </FormSheet>
  );
}
