// eslint-disable-next-line no-restricted-imports -- This is its one use.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useState, type Ref } from "react";
import { afterDrawing } from "@/hooks/useIsDrawn";
import { usePreloadedRows } from "@/hooks/usePreloadedRows";
import { CoveredList } from "@/platform/CoveredList";

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** Left alone, it fills the first screen two rows at a time, and lays the list out again after each pair. */
const wholeScreenAtOnce = { initialDrawBatchSize: 20 };
/** More than a phone shows. The list works out a place for every row that it is given. */
export const firstRows = 18;

/** A FlashList whose rows kept ready for scrolling are drawn once those in view are on the screen. */
export function List<Item>({ data, drawDistance = 250, ...props }: Props<Item>) {
  const count = useRowCount();
  const isWhole = count === Infinity;
  const rows = useMemo(() => (isWhole ? data : data?.slice(0, count)), [data, isWhole, count]);
  return (
    <CoveredList>
      <FlashList data={rows} drawDistance={isWhole ? drawDistance : 0} overrideProps={wholeScreenAtOnce} {...props} />
    </CoveredList>
  );
}

function useRowCount() {
  const preloaded = usePreloadedRows();
  const [count, setCount] = useState(firstRows);
  useEffect(() => (preloaded === null ? afterDrawing(() => setCount(Infinity)) : undefined), [preloaded]);
  return preloaded ?? count;
}
