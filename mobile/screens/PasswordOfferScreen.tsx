import { zodResolver } from "@hookform/resolvers/zod";
import { newPassword } from "@restoration/core/protocol/accounts";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { EntryPage } from "@/components/accounts/EntryPage";
import { PasswordField } from "@/components/accounts/PasswordField";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { useAccount } from "@/hooks/useAccount";
import { useSubmit } from "@/hooks/useSubmit";
import { appSession } from "@/stores/appSession";

const schema = z.object({ password: newPassword });

const intro =
  "Your old password no longer works, and your other devices are signed out. Until this address was confirmed, anyone could have chosen that password.";

export function PasswordOfferScreen({ token }: { token: string }) {
  const { session } = appSession();
  const { email } = useAccount();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: "" } });
  const submit = useSubmit(form, ({ password }) => session.redeem({ email, proof: { token }, password }));

  return (
    <EntryPage title="Set a password" intro={intro}>
      <PasswordField
        control={form.control}
        variant="underlined"
        isNew
        name="password"
        label="New password"
        hint="It can be the same one. You can also set it later, in Settings."
        onSubmitEditing={submit.run}
      />
      <Notice tone="attention" message={submit.error} />
      <Button label="Set password" busy={submit.busy} onPress={submit.run} />
      <Button variant="link" label="Not now" onPress={() => session.offers.setState({ passwordToken: undefined })} />
    </EntryPage>
  );
}
