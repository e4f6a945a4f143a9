// eslint-disable-next-line no-restricted-imports -- This is its one use.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { useIsDrawn } from "@/hooks/useIsDrawn";

type Props<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** How long the rows in view have to load their pictures, before spare rows compete with them. */
  headStartMs?: number;
};

/** Left alone, it fills the first screen two rows at a time, and lays the list out again after each pair. */
const wholeScreenAtOnce = { initialDrawBatchSize: 20 };
const spareDistance = 250;

/**
 * A FlashList that starts afresh once it has been empty. On a covered screen it measures rows as having no height, and
 * with no row left to measure again on return, that estimate would keep every later row from being drawn.
 */
export function List<Item>(props: Props<Item>) {
  return <VisibleRowsFirst key={props.data?.length ? "rows" : "empty"} {...props} />;
}

/** The rows kept ready for scrolling are drawn once those in view are on the screen. */
function VisibleRowsFirst<Item>({ headStartMs, ...props }: Props<Item>) {
  return (
    <FlashList
      drawDistance={useIsDrawn(headStartMs) ? spareDistance : 0}
      overrideProps={wholeScreenAtOnce}
      {...props}
    />
  );
}
