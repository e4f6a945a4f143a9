import { useNavigation } from "@react-navigation/native";
import Table from "lucide-react-native/icons/table";
import { ListRow } from "@/components/shared/ListRow";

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
