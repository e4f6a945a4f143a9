// eslint-disable-next-line no-restricted-imports -- This is its one use.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";

/**
 * A FlashList that starts afresh once it has been empty. On a covered screen it measures rows as having no height, and
 * with no row left to measure again on return, that estimate would keep every later row from being drawn.
 */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList key={props.data?.length ? "rows" : "empty"} {...props} />;
}
