import { zodResolver } from "@hookform/resolvers/zod";
import { mailedCode, newPassword } from "@restoration/core/protocol/accounts";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { appSession } from "@/stores/appSession";
import { CodeField } from "./CodeField";
import { describeDelivery, type CodeRequest } from "./codeRequest";
import { PasswordField } from "./PasswordField";

/** What typing a mailed code needs, whether on the sign-in screen or in a sheet. */
export function useCodeForm(request: CodeRequest, variant: "filled" | "underlined") {
  const { email, setsPassword } = request;
  const { session } = appSession();
  const schema = z.object({ code: mailedCode, password: setsPassword ? newPassword : z.string() });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: "", password: "" } });
  const [resent, setResent] = useState(false);
  const resend = useAction(async () => {
    setResent(false);
    await session.requestMail(email, setsPassword);
    setResent(true);
  });
  const field = { control: form.control, variant };

  return {
    form,
    redeem: ({ code, password }: z.infer<typeof schema>) =>
      session.redeem({ email, proof: { code }, password: password || undefined }),
    sentTo: describeDelivery(request, "a code", email),
    fields: (onEnter?: () => void) => (
      <>
        <CodeField
          {...field}
          name="code"
          label="Code"
          autoFocus
          onSubmitEditing={setsPassword ? () => form.setFocus("password") : onEnter}
        />
        {setsPassword && (
          <PasswordField {...field} isNew name="password" label="New password" onSubmitEditing={onEnter} />
        )}
      </>
    ),
    resendButton: (
      <>
        <Button variant="link" label="Send a new code" busy={resend.busy} onPress={resend.run} />
        <Notice tone="attention" message={resend.error} />
        <Notice tone="progress" message={resent ? describeDelivery(request, "a new code", email) : null} />
      </>
    ),
  };
}
