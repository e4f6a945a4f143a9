// The form that Sign in and Sign up share: an address with a password, or with a magic link.
import { zodResolver } from "@hookform/resolvers/zod";
import { signInEndpoint, signUpEndpoint } from "@restoration/core/protocol/accounts";
import { emailAddress } from "@restoration/core/records/fields";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { Mail } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useSubmit } from "@/hooks/useSubmit";
import { appSession } from "@/stores/appSession";
import { requestCode, type CodeRequest } from "./codeRequest";
import { EmailField } from "./EmailField";
import { EntryPage } from "./EntryPage";
import { PasswordField } from "./PasswordField";

/** A typed address follows the user from one screen to the other. */
export interface CredentialsProps {
  email: string;
  notice?: string;
  onSwitch: (email: string) => void;
  onInvited: (email: string) => void;
  onMailed: (request: CodeRequest) => void;
}

interface Props extends CredentialsProps {
  newAccount?: boolean;
  title: string;
  intro: string;
  submitLabel: string;
  otherScreen: { question: string; label: string };
  children?: ReactNode;
}

export function CredentialsPage(props: Props) {
  const { newAccount, title, intro, submitLabel, otherScreen, email, notice, onSwitch, onInvited, onMailed, children } =
    props;
  const { session } = appSession();
  const schema = (newAccount ? signUpEndpoint : signInEndpoint).body;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, password: "" } });
  const submit = useSubmit(form, newAccount ? session.signUp : session.signIn);
  const mail = useAction(async (setsPassword: boolean) => {
    form.clearErrors();
    if (!(await form.trigger("email", { shouldFocus: true }))) return false;
    onMailed(await requestCode(emailAddress.parse(form.getValues("email")), setsPassword));
  });
  const field = { control: form.control, variant: "underlined" } as const;

  return (
    <EntryPage
      title={title}
      intro={intro}
      footer={{ ...otherScreen, onPress: () => onSwitch(form.getValues("email")) }}
    >
      <Notice message={notice} />
      <EmailField
        {...field}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        {...field}
        name="password"
        label="Password"
        isNew={newAccount}
        enterKeyHint="go"
        onSubmitEditing={submit.run}
      />
      <Notice tone="attention" message={submit.error} />
      <Button label={submitLabel} busy={submit.busy} onPress={submit.run} />
      <Button
        variant="secondary"
        icon={Mail}
        label="Send me a magic link"
        busy={mail.busy}
        onPress={() => mail.run(false)}
      />
      <Notice tone="attention" message={mail.error} />
      {!newAccount && (
        <Button
          compact
          variant="link"
          label="Forgot your password?"
          disabled={mail.busy}
          onPress={() => mail.run(true)}
        />
      )}
      <Button
        compact
        variant="link"
        label="I have an invitation code"
        onPress={() => onInvited(form.getValues("email"))}
      />
      {children}
    </EntryPage>
  );
}
