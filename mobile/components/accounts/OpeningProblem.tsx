// What is shown when the app cannot get at what it keeps on this phone.
import { AppError } from "@restoration/core/protocol/errors";
import { Button } from "@/components/shared/Button";
import { useAction } from "@/hooks/useAction";
import { appSession } from "@/stores/appSession";
import { EntryPage } from "./EntryPage";
import { useSignOut } from "./useSignOut";

const unknownCause = "Nothing has been lost. Check that the phone has free space, then try again.";

export function OpeningProblem({ failure }: { failure: unknown }) {
  const retry = useAction(async () => (await appSession().workspaces.current()) !== null);
  const signOut = useSignOut(null);
  const footer = { question: "Need another account?", label: "Sign out", onPress: signOut.run };
  return (
    <EntryPage
      title="Your jobs cannot be opened"
      intro={failure instanceof AppError ? failure.message : unknownCause}
      footer={footer}
    >
      <Button label="Try again" busy={retry.busy} onPress={retry.run} />
    </EntryPage>
  );
}

export function LockedKeychain() {
  const signOut = useAction(appSession().session.signOut);
  return (
    <EntryPage
      title="Unlock your phone"
      intro="Your sign-in cannot be read while the phone is locked. The app opens as soon as it can."
    >
      <Button variant="secondary" label="Sign in again instead" busy={signOut.busy} onPress={signOut.run} />
    </EntryPage>
  );
}
