// The company's units: where each is, and since when.
import { useIsFocused } from "@react-navigation/native";
import { inService, type CompanyUnit } from "@restoration/core/drying/companyUnits";
import { foldIdentifier } from "@restoration/core/input/identifier";
import { useMemo, useState } from "react";
import { CompanyUnitCard } from "@/components/chambers/CompanyUnitCard";
import { CountedTabs } from "@/components/shared/CountedTabs";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { List } from "@/components/shared/List";
import { Page, useListPadding } from "@/components/shared/Page";
import { SearchBox } from "@/components/shared/SearchBox";
import { JobsArrivingBanner } from "@/components/sync/ArrivingBanner";
import { Fan } from "@/constants/icons";
import { useCompanyRecords } from "@/hooks/useCompany";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import type { ScreenProps } from "@/navigation/routes";
import { companyUnitsQuery } from "@/services/live/queries";

const tabs = [
  { value: "all", label: "All", holds: () => true },
  { value: "running", label: "Running", holds: ({ running }: CompanyUnit) => running.length > 0 },
  { value: "free", label: "Free", holds: ({ running }: CompanyUnit) => running.length === 0 },
];

export function EquipmentScreen({ navigation }: ScreenProps<"Equipment">) {
  const known = useLiveQuery(companyUnitsQuery, { inView: useIsFocused() });
  const retired = useCompanyRecords("retiredUnit");
  const units = useMemo(() => known && inService(known, retired), [known, retired]);
  const [tab, setTab] = useState("all");
  const [search, setSearch] = useState("");
  const padding = useListPadding();
  const lists = useMemo(() => {
    const wanted = foldIdentifier(search);
    const found = units?.filter(({ label, model }) =>
      [label, model].some((text) => foldIdentifier(text).includes(wanted)),
    );
    return tabs.map(({ holds, ...each }) => ({ ...each, units: found?.filter(holds) }));
  }, [units, search]);

  const header = (
    <Header title="Equipment" onBack={navigation.goBack}>
      <SearchBox label="Search equipment" placeholder="Identifier or model" value={search} onChangeText={setSearch} />
      <CountedTabs tabs={lists.map((each) => ({ ...each, count: each.units?.length }))} value={tab} onChange={setTab} />
    </Header>
  );
  const empty = units?.length
    ? { title: "No units here", message: "Try another tab or search." }
    : {
        title: "No units yet",
        message: "Give a unit an identifier when you place it on a job, and it is listed here.",
      };

  return (
    <Page scroll={false} header={header}>
      <JobsArrivingBanner />
      {units && (
        <List
          data={lists.find(({ value }) => value === tab)?.units}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <CompanyUnitCard unit={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
          ListEmptyComponent={<EmptyMessage icon={Fan} {...empty} />}
        />
      )}
    </Page>
  );
}
