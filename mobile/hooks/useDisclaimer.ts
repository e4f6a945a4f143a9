import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import { useWorkspace } from "./useWorkspace";

const disclaimerRead = deviceValue("disclaimerRead", z.boolean());
const queryKey = ["disclaimerRead"];

/** The disclaimer shows from the first job opened on this phone until it is dismissed. */
export function useDisclaimer() {
  const { database, reportError } = useWorkspace();
  const client = useQueryClient();
  const { data: read } = useQuery({
    queryKey,
    queryFn: async () => (await database.read(disclaimerRead.read)) ?? false,
    staleTime: Infinity,
  });
  const { mutate: dismiss } = useMutation({
    mutationFn: () => database.write(({ db }) => disclaimerRead.write(db, true)),
    onMutate: () => client.setQueryData(queryKey, true),
    onError: (error) => reportError(error),
  });
  return { due: read === false, dismiss };
}
