// Shows its children only to a signed-in member of a company, and everyone else the way to become one.
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { OpeningProblem, LockedKeychain } from "@/components/accounts/OpeningProblem";
import { Loading } from "@/components/shared/Loading";
import { AccountContext } from "@/hooks/useAccount";
import { useMailedLink } from "@/hooks/useMailedLink";
import { WorkspaceContext } from "@/hooks/useWorkspace";
import { MailedLinkScreen } from "@/screens/MailedLinkScreen";
import { identityOf } from "@/services/session/createSession";
import { isSameMembership } from "@/services/session/createWorkspaceHost";
import type { SignInState } from "@/services/session/SignInStore";
import { appSession } from "@/stores/appSession";
import { NoCompanyFlow } from "./NoCompanyFlow";
import { SignedOutFlow } from "./SignedOutFlow";

export function SessionGate({ children }: { children: ReactNode }) {
  const { session, workspaces } = appSession();
  const state = useStore(session.state);
  const { link, dismiss } = useMailedLink();
  useEffect(() => void workspaces.current(), [workspaces]);
  const account = state.status === "signedIn" ? state.account : null;
  const linkShown = link !== null && state.status !== "loading";

  return (
    <AccountContext value={account}>
      {linkShown && <MailedLinkScreen key={link.token} link={link} signedInAs={account?.email} onDone={dismiss} />}
      {/* Hidden rather than removed, so that a link opened by mistake loses nothing typed. */}
      <View style={linkShown ? styles.hidden : styles.shown}>
        <Admitted state={state}>{children}</Admitted>
      </View>
    </AccountContext>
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
