// The company's list of work: what ships with the app, as the owner has changed it and added to it.
import { byTime } from "../records/jobLog";
import { workCategory, type ItemDetails, type WorkCategory, type WorkItem, type WorkUnit } from "../records/workItem";

export type ListedItem = ItemDetails & Pick<WorkItem, "id" | "hidden">;

/** The number makes the id under which an owner's changes are stored, so never change or reuse one. */
const shipped: [number: number, name: string, category: WorkCategory, unit: WorkUnit][] = [
  [1, "Extract water", "extraction", "area"],
  [2, "Remove drywall", "tear_out", "area"],
  [3, "Remove baseboard", "tear_out", "length"],
  [4, "Remove carpet", "tear_out", "area"],
  [5, "Remove carpet pad", "tear_out", "area"],
  [6, "Remove flooring", "tear_out", "area"],
  [7, "Remove insulation", "tear_out", "area"],
  [8, "Apply antimicrobial", "antimicrobial", "area"],
  [9, "Put up containment", "containment", "area"],
  [10, "Set up and monitor equipment", "labour", "hours"],
  [11, "Move contents", "labour", "hours"],
  [12, "Haul away bags of debris", "other", "each"],
];

const shippedItems = shipped.map(([number, name, category, unit]): ListedItem => {
  const id = `776f726b-0000-4000-8000-${String(number).padStart(12, "0")}`;
  return { id, name, category, unit, code: "", hidden: false };
});

export const byCategory = (left: Pick<ItemDetails, "category">, right: Pick<ItemDetails, "category">) =>
  workCategory.options.indexOf(left.category) - workCategory.options.indexOf(right.category);

export function listedItems(stored: readonly WorkItem[]): ListedItem[] {
  const items = [...shippedItems, ...[...stored].sort(byTime("createdAt"))];
  return [...new Map(items.map((item) => [item.id, item])).values()].sort(byCategory);
}

export const copyOfItem = ({ name, category, unit, code }: ItemDetails): ItemDetails => ({
  name,
  category,
  unit,
  code,
});

/** The tear-out whose name holds the point's material, if one does. The shortest name is the closest. */
export function tearOutFor(items: readonly ListedItem[], material: string) {
  const wanted = material.trim().toLowerCase();
  return items
    .filter(({ category, name }) => category === "tear_out" && wanted && name.toLowerCase().includes(wanted))
    .sort((left, right) => left.name.length - right.name.length)[0];
}
