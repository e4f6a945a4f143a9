import { signInEndpoint } from "@restoration/core/protocol/accounts";
import Mail from "lucide-react-native/icons/mail";
import { EmailField } from "@/components/accounts/EmailField";
import { EntryPage } from "@/components/accounts/EntryPage";
import { PasswordField } from "@/components/accounts/PasswordField";
import { useCredentialsForm, type CredentialsProps } from "@/components/accounts/useCredentialsForm";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { appSession } from "@/stores/appSession";

export function SignInScreen({ notice, ...props }: CredentialsProps & { notice?: string }) {
  const form = useCredentialsForm(props, signInEndpoint.body, appSession().session.signIn);
  const { submit, mail } = form;
  return (
    <EntryPage
      title="Sign in"
      intro="Readings, photos and drying reports, with or without a signal."
      footer={{ question: "New here?", label: "Sign up", onPress: form.switchScreen }}
    >
      <Notice message={notice} />
      <EmailField {...form.emailField} />
      <PasswordField {...form.passwordField} />
      <Notice tone="attention" message={submit.error} />
      <Button label="Sign in" busy={submit.busy} onPress={submit.run} />
      <Button
        variant="secondary"
        icon={Mail}
        label="Send me a magic link"
        busy={mail.busy}
        onPress={() => mail.run(false)}
      />
      <Notice tone="attention" message={mail.error} />
      <Button
        compact
        variant="link"
        label="Forgot your password?"
        disabled={mail.busy}
        onPress={() => mail.run(true)}
      />
    </EntryPage>
  );
}
