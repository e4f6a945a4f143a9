import { AppText } from "@/components/shared/AppText";
import { FormSheet } from "@/components/shared/FormSheet";
import type { CodeRequest } from "./codeRequest";
import { useCodeForm } from "./useCodeForm";

interface Props {
  title: string;
  request: CodeRequest;
  onRedeemed: () => void;
  onClose: () => void;
}

/** Has a signed-in user prove their address, and perhaps choose a new password. */
export function CodeSheet({ title, request, onRedeemed, onClose }: Props) {
  const { form, redeem, sentTo, fields, resendButton } = useCodeForm(request, "filled");
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel="Confirm"
      onClose={onClose}
      onSubmit={(values) => redeem(values).then(onRedeemed)}
    >
      <AppText color="textSecondary">{sentTo}</AppText>
      {fields()}
      {resendButton}
    </FormSheet>
  );
}
