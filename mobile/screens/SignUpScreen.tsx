import { CredentialsPage, type CredentialsProps } from "@/components/accounts/CredentialsPage";
import { PrivacyLink } from "@/components/accounts/PrivacyLink";
import { usePolicies } from "@/hooks/usePolicies";

const intros = {
  open: "Recording jobs is free, and so is your first report. If you were invited, use the invited address.",
  closed: "This server is by invitation only. Use the address that your company's owner invited.",
};

export function SignUpScreen(props: CredentialsProps) {
  const isClosed = usePolicies()?.openSignUp === false;
  return (
    <CredentialsPage
      {...props}
      newAccount
      title="Sign up"
      intro={isClosed ? intros.closed : intros.open}
      submitLabel="Create account"
      otherScreen={{ question: "Have an account?", label: "Sign in" }}
    >
      <PrivacyLink />
    </CredentialsPage>
  );
}
