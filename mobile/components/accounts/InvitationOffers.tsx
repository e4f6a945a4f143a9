import { useInvitations } from "@/hooks/useAccount";
import { InvitationOffer } from "./InvitationOffer";

export function InvitationOffers({ unsentCount = 0 }: { unsentCount?: number }) {
  return useInvitations().map((invitation) => (
    <InvitationOffer key={invitation.id} invitation={invitation} unsentCount={unsentCount} />
  ));
}
