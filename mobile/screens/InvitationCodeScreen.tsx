import { zodResolver } from "@hookform/resolvers/zod";
import { mailedCode, optionalPassword } from "@restoration/core/protocol/accounts";
import { emailAddress } from "@restoration/core/records/fields";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { CodeField } from "@/components/accounts/CodeField";
import { EmailField } from "@/components/accounts/EmailField";
import { EntryPage } from "@/components/accounts/EntryPage";
import { firstPasswordHint, PasswordField } from "@/components/accounts/PasswordField";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { useSubmit } from "@/hooks/useSubmit";
import { appSession } from "@/stores/appSession";

const schema = z.object({ email: emailAddress, code: mailedCode, password: optionalPassword });

export function InvitationCodeScreen({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, code: "", password: "" } });
  const submit = useSubmit(form, ({ code, ...typed }) => appSession().session.redeem({ ...typed, proof: { code } }));
  const field = { control: form.control, variant: "underlined" } as const;

  return (
    <EntryPage
      title="Join your team"
      intro="Type the address that was invited, and the code in its e-mail."
      onBack={onBack}
    >
      <EmailField {...field} name="email" label="E-mail" onSubmitEditing={() => form.setFocus("code")} />
      <CodeField {...field} name="code" label="Code" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField
        {...field}
        isNew
        optional
        name="password"
        label="Password"
        hint={firstPasswordHint}
        onSubmitEditing={submit.run}
      />
      <Notice tone="attention" message={submit.error} />
      <Button label="Join" busy={submit.busy} onPress={submit.run} />
    </EntryPage>
  );
}
