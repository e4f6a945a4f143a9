import { CredentialsPage, type CredentialsProps } from "@/components/accounts/CredentialsPage";

export function SignUpScreen(props: CredentialsProps) {
  return (
    <CredentialsPage
      {...props}
      newAccount
      title="Sign up"
      intro="Recording jobs is free, and so is your first report. If you were invited, use the invited address."
      submitLabel="Create account"
      otherScreen={{ question: "Have an account?", label: "Sign in" }}
    />
  );
}
