import type { CodeRequest } from "@/components/accounts/codeRequest";
import { EntryPage } from "@/components/accounts/EntryPage";
import { useCodeForm } from "@/components/accounts/useCodeForm";
import { useSubmit } from "@/hooks/useSubmit";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";

export function CodeScreen({ request, onBack }: { request: CodeRequest; onBack: () => void }) {
  const { form, redeem, sentTo, fields, resendButton } = useCodeForm(request, "underlined");
  const submit = useSubmit(form, redeem);
  return (
    <EntryPage
      title={request.setsPassword ? "Choose a new password" : "Check your e-mail"}
      intro={`${sentTo} Type the code here, or open the link that came with it.`}
      onBack={onBack}
    >
      {fields(submit.run)}
      <Notice tone="attention" message={submit.error} />
      <Button label="Continue" busy={submit.busy} onPress={submit.run} />
      {resendButton}
      {request.setsPassword && (
        <Notice message="If this address has no account, the e-mail says so, and has no code." />
      )}
    </EntryPage>
  );
}
