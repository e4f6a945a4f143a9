import { useState } from "react";
import type { CodeRequest } from "@/components/accounts/codeRequest";
import { CodeScreen } from "@/screens/CodeScreen";
import { InvitationCodeScreen } from "@/screens/InvitationCodeScreen";
import { SignInScreen } from "@/screens/SignInScreen";
import { SignUpScreen } from "@/screens/SignUpScreen";
import type { SignOutReason } from "@/services/session/SignInStore";

const explanations: Record<SignOutReason, string> = {
  refused:
    "You have been signed out. Work that was not yet sent is safe on this phone, and is sent when you sign in again.",
  deleted: "Your account has been deleted. Its data has been erased from this phone.",
};

export function SignedOutFlow({ reason }: { reason?: SignOutReason }) {
  const [signingUp, setSigningUp] = useState(false);
  const [email, setEmail] = useState("");
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [invited, setInvited] = useState(false);
  if (invited) return <InvitationCodeScreen email={email} onBack={() => setInvited(false)} />;
  if (request) return <CodeScreen request={request} onBack={() => setRequest(null)} />;

  const onSwitch = (typed: string) => {
    setEmail(typed);
    setSigningUp(!signingUp);
  };
  const onMailed = (mailed: CodeRequest) => {
    setEmail(mailed.email);
    setRequest(mailed);
  };
  const onInvited = (typed: string) => {
    setEmail(typed);
    setInvited(true);
  };
  const props = { email, onSwitch, onMailed, onInvited };
  return signingUp ? <SignUpScreen {...props} /> : <SignInScreen {...props} notice={reason && explanations[reason]} />;
}
