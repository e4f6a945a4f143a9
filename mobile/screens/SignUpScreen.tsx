import { signUpEndpoint } from "@restoration/core/protocol/accounts";
import Mail from "lucide-react-native/icons/mail";
import { EmailField } from "@/components/accounts/EmailField";
import { EntryPage } from "@/components/accounts/EntryPage";
import { PasswordField } from "@/components/accounts/PasswordField";
import { useCredentialsForm, type CredentialsProps } from "@/components/accounts/useCredentialsForm";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { appSession } from "@/stores/appSession";

export function SignUpScreen(props: CredentialsProps) {
  const form = useCredentialsForm(props, signUpEndpoint.body, appSession().session.signUp);
  const { submit, mail } = form;
  return (
    <EntryPage
      title="Sign up"
      intro="Recording jobs is free, and so is your first report. If you were invited, use the invited address."
      footer={{ question: "Have an account?", label: "Sign in", onPress: form.switchScreen }}
    >
      <EmailField {...form.emailField} />
      <PasswordField {...form.passwordField} isNew />
      <Notice tone="attention" message={submit.error} />
      <Button label="Create account" busy={submit.busy} onPress={submit.run} />
      <Button
        variant="secondary"
        icon={Mail}
        label="Send me a magic link"
        busy={mail.busy}
        onPress={() => mail.run(false)}
      />
      <Notice tone="attention" message={mail.error} />
    </EntryPage>
  );
}
