// Asks before something is lost. React Native's Alert does nothing in a browser, so the dialog is our own.
import { createContext, useCallback, useContext, useState, type ReactNode } from "react";
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { colors, radius, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Another way to go ahead. It is told before the question answers yes. */
  alternative?: { label: string; onChosen: () => void };
  danger?: boolean;
}
type Confirm = (question: Question) => Promise<boolean>;
type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error("useConfirm needs a ConfirmProvider above it");
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const confirm = useCallback<Confirm>(async (question) => {
    Keyboard.dismiss();
    const confirmed = await new Promise<boolean>((answer) =>
      setQuestions((open) => [...open, { ...question, answer }]),
    );
    setQuestions((open) => open.slice(1));
    return confirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {questions[0] && <ConfirmDialog {...questions[0]} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({ answer, ...question }: OpenQuestion) {
  const { title, message, confirmLabel, cancelLabel = "Cancel", alternative, danger } = question;
  function chooseAlternative() {
    alternative?.onChosen();
    answer(true);
  }
  const dialog = (
    <View accessibilityViewIsModal onAccessibilityEscape={() => answer(false)} style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
        </ScrollView>
        <Button label={confirmLabel} variant={danger ? "danger" : "primary"} onPress={() => answer(true)} />
        {alternative && <Button label={alternative.label} variant="secondary" onPress={chooseAlternative} />}
        <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
      </View>
    </View>
  );
  // iOS will not present a second modal beside an open sheet.
  if (Platform.OS === "ios") return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "85%",
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  words: { gap: space.sm, paddingBottom: space.md },
});
