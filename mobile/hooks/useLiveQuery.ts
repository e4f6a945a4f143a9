import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { LiveQuery, type Query, type Sources } from "@/services/live/LiveQuery";
import { useWorkspace } from "./useWorkspace";

const inUse = new WeakMap<Sources, Map<string, unknown>>();

function shared<Data>(sources: Sources, query: Query<Data>) {
  const byKey = inUse.get(sources) ?? new Map<string, unknown>();
  inUse.set(sources, byKey);
  if (!byKey.has(query.key)) byKey.set(query.key, new LiveQuery(sources, query, () => byKey.delete(query.key)));
  return byKey.get(query.key) as LiveQuery<Data>;
}

/**
 * Undefined until the first answer, which comes at once if another screen holds it.
 * A failed read goes to the error boundary, whose way back reads again.
 */
export function useLiveQuery<Data>(query: Query<Data>, { inView = true } = {}) {
  const sources = useWorkspace();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The key stands for the query.
  const live = useMemo(() => shared(sources, query), [sources, query.key]);
  const { data, failure } = useSyncExternalStore(live.subscribe, live.getSnapshot);
  useEffect(() => (inView ? live.keepFresh() : undefined), [live, inView]);
  if (failure) throw failure;
  return data;
}

/** The value, or the last one that there was. */
export function useLastKnown<Value>(value: Value | undefined) {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
