import {
  inviteEndpoint,
  removeMemberEndpoint,
  resendInvitationEndpoint,
  setProfileEndpoint,
} from "@restoration/core/protocol/members";
import type { Member } from "@restoration/core/records/member";
import { useWorkspace } from "./useWorkspace";

/** Members are changed on the server, and the phone's list follows by sync. */
export function useMemberCalls() {
  const { api, sync } = useWorkspace();
  // After a refusal too, since that usually means that the list is out of date.
  const thenSync = <Reply>(call: Promise<Reply>) => call.finally(() => sync.wake());
  return {
    invite: (email: string) => thenSync(api.call(inviteEndpoint, { body: { email } })),
    setProfile: (body: Pick<Member, "name" | "certification">) => thenSync(api.call(setProfileEndpoint, { body })),
    resend: (id: string) => thenSync(api.call(resendInvitationEndpoint, { params: { id } })),
    remove: (id: string) => thenSync(api.call(removeMemberEndpoint, { params: { id } })),
  };
}
