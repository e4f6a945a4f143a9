// Where a mailed link leads. Nothing happens before the tap, because mail scanners open links too.
import { zodResolver } from "@hookform/resolvers/zod";
import { newPassword, optionalPassword } from "@restoration/core/protocol/accounts";
import { appLinkBase, formatMailedLink, type MailedLink } from "@restoration/core/protocol/mailedLink";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { EntryPage } from "@/components/accounts/EntryPage";
import { firstPasswordHint, PasswordField } from "@/components/accounts/PasswordField";
import { useSubmit } from "@/hooks/useSubmit";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { openInApp } from "@/platform/links";
import { appSession } from "@/stores/appSession";

const wording = {
  signIn: { title: "Finish signing in", hint: "Forgot yours? Type a new one. That signs out your other devices." },
  reset: { title: "Choose a new password", hint: "It signs out your other devices." },
  invitation: { title: "Join your team", hint: firstPasswordHint },
  confirm: {
    title: "Confirm your address",
    hint: "The one you signed up with. Without it, that password is cancelled and your other devices are signed out.",
  },
};

interface Props {
  link: MailedLink;
  signedInAs?: string;
  onDone: () => void;
}

export function MailedLinkScreen({ link, signedInAs, onDone }: Props) {
  const { reason, email, token } = link;
  const { title, hint } = wording[reason];
  const resets = reason === "reset";
  const schema = z.object({ password: resets ? newPassword : optionalPassword });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: "" } });
  const submit = useSubmit(form, ({ password }) =>
    appSession().session.redeem({ email, proof: { token }, password }).then(onDone),
  );

  return (
    <EntryPage title={title} intro={`You are continuing as ${email}.`} onBack={onDone}>
      {openInApp && (
        <>
          <Button label="Open the app" onPress={() => openInApp?.(formatMailedLink(appLinkBase, link))} />
          <AppText color="textSecondary">No app on this phone? Continue here, in the browser.</AppText>
        </>
      )}
      {signedInAs && signedInAs !== email && (
        <Notice
          tone="attention"
          message={`This signs out ${signedInAs}. Work that is not sent yet stays on this phone until they sign in again.`}
        />
      )}
      {(resets || reason === "signIn" || signedInAs !== email) && (
        <PasswordField
          control={form.control}
          name="password"
          label={resets ? "New password" : "Password"}
          variant="underlined"
          optional={!resets}
          isNew={reason !== "confirm"}
          hint={hint}
        />
      )}
      <Notice tone="attention" message={submit.error} />
      <Button variant={openInApp ? "secondary" : "primary"} label="Continue" busy={submit.busy} onPress={submit.run} />
    </EntryPage>
  );
}
