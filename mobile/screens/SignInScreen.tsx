import { CredentialsPage, type CredentialsProps } from "@/components/accounts/CredentialsPage";

export function SignInScreen(props: CredentialsProps) {
  return (
    <CredentialsPage
      {...props}
      title="Sign in"
      intro="Readings, photos and drying reports, with or without a signal."
      submitLabel="Sign in"
      otherScreen={{ question: "New here?", label: "Sign up" }}
    />
  );
}
