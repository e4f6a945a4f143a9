import { Linking } from "react-native";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { usePolicies } from "@/hooks/usePolicies";

export function PrivacyLink() {
  const privacyUrl = usePolicies()?.privacyUrl;
  const open = useAction((url: string) => Linking.openURL(url));
  if (!privacyUrl) return null;
  return (
    <>
      <Button compact variant="link" label="Privacy policy" onPress={() => open.run(privacyUrl)} />
      <Notice tone="attention" message={open.error} />
    </>
  );
}
