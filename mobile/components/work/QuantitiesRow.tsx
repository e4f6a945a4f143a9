import { useNavigation } from "@react-navigation/native";
import { ListRow } from "@/components/shared/ListRow";
import { Table } from "@/constants/icons";

export function QuantitiesRow({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Table}
      title="Quantities"
      detail="Work and equipment days, added up"
      onPress={() => navigation.navigate("Quantities", { jobId })}
    />
  );
}
