import { BottomTabBar, BottomTabView } from "@react-navigation/bottom-tabs";
import { DryingSummary } from "@/components/progress/DryingSummary";
import { Button } from "@/components/shared/Button";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { ListRow } from "@/components/shared/ListRow";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { FormRow } from "@/components/signing/FormRow";
import { JobDetailScreen } from "@/screens/JobDetailScreen";
import { OverviewScreen } from "@/screens/OverviewScreen";
import { JobTabBar } from "./JobTabBar";
import { JobTabs } from "./JobTabs";

/** A module is evaluated when it is first used. Naming these spares the first job that is opened the wait for them. */
export const loadJobCode = () => [
  ...[JobDetailScreen, JobTabs, BottomTabView, BottomTabBar, JobTabBar, OverviewScreen],
  ...[DryingSummary, FormRow, Button, FigureStrip, ListRow, ProgressBar],
];
