// Shows its children only to a signed-in member of a company, and everyone else the way to become one.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { OpeningProblem, LockedKeychain } from "@/components/accounts/OpeningProblem";
import { Loading } from "@/components/shared/Loading";
import { AccountContext } from "@/hooks/useAccount";
import { useMailedLink } from "@/hooks/useMailedLink";
import { WorkspaceContext } from "@/hooks/useWorkspace";
import { InvitationScreen } from "@/screens/InvitationScreen";
import { MailedLinkScreen } from "@/screens/MailedLinkScreen";
import { PasswordOfferScreen } from "@/screens/PasswordOfferScreen";
import { identityOf } from "@/services/session/createSession";
import { isSameMembership } from "@/services/session/createWorkspaceHost";
import type { SignInState } from "@/services/session/SignInStore";
import { appSession } from "@/stores/appSession";
import { NoCompanyFlow } from "./NoCompanyFlow";
import { SignedOutFlow } from "./SignedOutFlow";

export function SessionGate({ children }: { children: ReactNode }) {
  const { session } = appSession();
  const state = useStore(session.state);
  const { link, dismiss } = useMailedLink();
  const account = state.status === "signedIn" ? state.account : null;
  const offers = useStore(session.offers);
  const { passwordToken, invitationId } = offers.userId === account?.userId ? offers : {};
  const invitation = account?.invitations.find(({ id }) => id === invitationId);
  const entry =
    link && state.status !== "loading" ? (
      <MailedLinkScreen key={link.token} link={link} signedInAs={account?.email} onDone={dismiss} />
    ) : (
      passwordToken && <PasswordOfferScreen token={passwordToken} />
    );

  return (
    <AccountContext value={account}>
      <Covered by={entry}>
        <Admitted state={state}>
          <Covered by={invitation && <InvitationScreen invitation={invitation} />}>{children}</Covered>
        </Admitted>
      </Covered>
    </AccountContext>
  );
}

/** Hides rather than removes, so that a link opened by mistake loses nothing typed. */
function Covered({ by, children }: { by: ReactNode; children: ReactNode }) {
  return (
    <>
      {by}
      <View style={by ? styles.hidden : styles.shown}>{children}</View>
    </>
  );
}

function Admitted({ state, children }: { state: SignInState; children: ReactNode }) {
  const { workspace, failure } = useStore(appSession().workspaces.state);
  const identity = identityOf(state);
  if (state.status === "locked") return <LockedKeychain />;
  if (state.status === "signedOut") return <SignedOutFlow reason={state.reason} />;
  if (state.status === "signedIn" && !identity) return <NoCompanyFlow key={state.account.userId} />;
  if (failure) return <OpeningProblem failure={failure} />;
  if (!workspace || !isSameMembership(workspace.identity, identity)) return <Loading />;
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: "none" },
});
