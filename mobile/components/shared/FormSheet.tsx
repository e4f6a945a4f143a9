import { NavigationRouteContext } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { LeaveGuard } from "./LeaveGuard";
import { Sheet } from "./Sheet";
import { useFormFooter, type FormProps } from "./useFormFooter";

interface Props<Typed extends FieldValues, Valid> extends FormProps<Typed, Valid> {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A small form in a bottom sheet, which closes itself once saved. */
export function FormSheet<Typed extends FieldValues, Valid>({
  title,
  onClose,
  children,
  ...form
}: Props<Typed, Valid>) {
  const { footer, unsaved, confirmDiscard } = useFormFooter({
    ...form,
    onSubmit: async (values) => {
      const outcome = await form.onSubmit(values);
      if (outcome !== false) onClose();
      return outcome;
    },
  });
  const inNavigator = use(NavigationRouteContext) !== undefined;
  const close = async () => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet title={title} onClose={() => void close()} footer={footer}>
      {inNavigator && <LeaveGuard unsaved={unsaved} confirmDiscard={confirmDiscard} />}
      {children}
    </Sheet>
  );
}
