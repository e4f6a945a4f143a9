import { zodResolver } from "@hookform/resolvers/zod";
import type { signInEndpoint } from "@restoration/core/protocol/accounts";
import { emailAddress } from "@restoration/core/records/fields";
import { useForm } from "react-hook-form";
import type { z } from "zod";
import { useAction } from "@/hooks/useAction";
import { requestCode, type CodeRequest } from "./codeRequest";
import { useSubmit } from "@/hooks/useSubmit";

type Credentials = typeof signInEndpoint.body;

/** What Sign in and Sign up are given, so that a typed address follows the user from one to the other. */
export interface CredentialsProps {
  email: string;
  onSwitch: (email: string) => void;
  onMailed: (request: CodeRequest) => void;
}

export function useCredentialsForm(
  { email, onSwitch, onMailed }: CredentialsProps,
  schema: Credentials,
  send: (credentials: z.infer<Credentials>) => Promise<void>,
) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, password: "" } });
  const submit = useSubmit(form, send);
  const mail = useAction(async (setsPassword: boolean) => {
    form.clearErrors();
    if (!(await form.trigger("email", { shouldFocus: true }))) return false;
    onMailed(await requestCode(emailAddress.parse(form.getValues("email")), setsPassword));
  });
  const field = { control: form.control, variant: "underlined" } as const;

  return {
    submit,
    mail,
    switchScreen: () => onSwitch(form.getValues("email")),
    emailField: {
      ...field,
      name: "email",
      label: "E-mail",
      placeholder: "you@example.com",
      enterKeyHint: "next",
      onSubmitEditing: () => form.setFocus("password"),
    },
    passwordField: { ...field, name: "password", label: "Password", enterKeyHint: "go", onSubmitEditing: submit.run },
  } as const;
}
