import type { Invitation } from "@restoration/core/protocol/accounts";
import { EntryPage } from "@/components/accounts/EntryPage";
import { InvitationOffer } from "@/components/accounts/InvitationOffer";
import { Button } from "@/components/shared/Button";
import { useUnsentCount } from "@/hooks/useUnsentCount";
import { appSession } from "@/stores/appSession";

const intro = "An account belongs to one company, and you already have one. The invitation also waits in Settings.";

/** For someone who followed an invitation while in a company. */
export function InvitationScreen({ invitation }: { invitation: Invitation }) {
  const decline = () => appSession().session.offers.setState({ invitationId: undefined });
  return (
    <EntryPage title="You are invited" intro={intro} onBack={decline}>
      <InvitationOffer invitation={invitation} unsentCount={useUnsentCount()} />
      <Button variant="link" label="Stay in my company" onPress={decline} />
    </EntryPage>
  );
}
