import { policiesEndpoint } from "@restoration/core/protocol/service";
import { useQuery } from "@tanstack/react-query";
import { appSession } from "@/stores/appSession";

/** What the server's operator has decided. Undefined until the server answers. */
export const usePolicies = () =>
  useQuery({ queryKey: ["policies"], queryFn: () => appSession().session.api.call(policiesEndpoint, {}) }).data;
