import { useNavigation, usePreventRemove } from "@react-navigation/native";

/** Catches the header's button, the back gesture, Android's back key and the browser's Back alike. */
export function LeaveGuard({ unsaved, confirmDiscard }: { unsaved: boolean; confirmDiscard: () => Promise<boolean> }) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  return null;
}
