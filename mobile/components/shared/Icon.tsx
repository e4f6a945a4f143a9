import type { LucideIcon, LucideProps } from "lucide-react-native";
import { memo } from "react";

/** An icon is several views, and Lucide renders them all again whenever their parent renders. */
export const Icon = memo(function Icon({ icon: Drawing, ...props }: LucideProps & { icon: LucideIcon }) {
  return <Drawing {...props} />;
});
