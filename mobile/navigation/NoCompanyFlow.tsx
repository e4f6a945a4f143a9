import { useState } from "react";
import { EntryPage } from "@/components/accounts/EntryPage";
import { InvitationOffers } from "@/components/accounts/InvitationOffers";
import { useSignOut } from "@/components/accounts/useSignOut";
import { Button } from "@/components/shared/Button";
import { useAccount } from "@/hooks/useAccount";
import { CompanySetupScreen } from "@/screens/CompanySetupScreen";

/** Whoever arrives with an invitation is offered it first. One that comes later appears inside Company Setup. */
export function NoCompanyFlow() {
  const { email, invitations } = useAccount();
  const [settingUp, setSettingUp] = useState(invitations.length === 0);
  const signOut = useSignOut(0);
  if (settingUp || invitations.length === 0) return <CompanySetupScreen />;

  return (
    <EntryPage
      title="You are invited"
      intro={`Join your team to see its jobs. You are signed in as ${email}.`}
      footer={{ question: "Not you?", label: "Sign out", onPress: signOut.run }}
    >
      <InvitationOffers />
      <Button variant="link" label="Set up my own company instead" onPress={() => setSettingUp(true)} />
    </EntryPage>
  );
}
