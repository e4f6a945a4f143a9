import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import { useWorkspace } from "./useWorkspace";

/** For something that shows on this phone until it is dismissed. The name is stored. */
export function useDismissal(name: string) {
  const { database, reportError } = useWorkspace();
  const client = useQueryClient();
  const dismissed = deviceValue(name, z.boolean());
  const queryKey = [name];
  const { data: isDismissed } = useQuery({
    queryKey,
    queryFn: async () => (await database.read(dismissed.read)) ?? false,
    staleTime: Infinity,
  });
  const { mutate: dismiss } = useMutation({
    mutationFn: () => database.write(({ db }) => dismissed.write(db, true)),
    onMutate: () => client.setQueryData(queryKey, true),
    onError: (error) => reportError(error),
  });
  return { due: isDismissed === false, dismiss };
}
