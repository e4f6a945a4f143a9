// The owner's list of the work that crews log.
import { groupBy } from "@restoration/core/drying/groupBy";
import { workCategoryLabels } from "@restoration/core/records/workItem";
import type { ListedItem } from "@restoration/core/work/workItems";
import { shownUnit } from "@restoration/core/work/workUnits";
import { useState } from "react";
import { AddButton } from "@/components/shared/AddButton";
import { Card } from "@/components/shared/Card";
import { Header } from "@/components/shared/Header";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { useWorkItems } from "@/components/work/useWorkItems";
import { WorkItemSheet } from "@/components/work/WorkItemSheet";
import { useCompany } from "@/hooks/useCompany";
import type { ScreenProps } from "@/navigation/routes";

export function WorkItemsScreen({ navigation }: ScreenProps<"WorkItems">) {
  const { lengthUnit } = useCompany();
  const groups = groupBy(useWorkItems(), ({ category }) => category);
  const [editing, setEditing] = useState<{ item?: ListedItem }>();
  const detailOf = ({ unit, code, hidden }: ListedItem) =>
    [hidden && "Hidden", shownUnit(unit, lengthUnit).symbol, code].filter(Boolean).join(" · ");

  return (
    <Page
      header={<Header title="Work items" onBack={navigation.goBack} />}
      floating={<AddButton label="Add item" onPress={() => setEditing({})} />}
    >
      <Notice message="Work that is already logged keeps the name, unit and code that it was given." />
      {[...groups].map(([category, items]) => (
        <Card key={category} title={workCategoryLabels[category]}>
          {items.map((item) => (
            <ListRow key={item.id} title={item.name} detail={detailOf(item)} onPress={() => setEditing({ item })} />
          ))}
        </Card>
      ))}
      {editing && <WorkItemSheet item={editing.item} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
