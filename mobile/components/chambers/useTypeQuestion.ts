import { likelyUnit, type CompanyUnit } from "@restoration/core/drying/companyUnits";
import { detailsOf, equipmentName, type UnitDetails } from "@restoration/core/records/equipment";
import { equipmentLabels } from "@restoration/core/records/labels";
import { useConfirm } from "@/components/shared/ConfirmDialog";

/** Asks about identifiers that the company knows as another type. Gives the units meant, or nothing if called off. */
export function useTypeQuestion(known: readonly CompanyUnit[]) {
  const confirm = useConfirm();
  return async (typed: UnitDetails[]) => {
    const likely = typed.map((unit) => {
      const other = likelyUnit(unit, known);
      return other && other.type !== unit.type ? detailsOf(other) : unit;
    });
    const others = likely.filter((unit) => !typed.includes(unit));
    const [first] = typed;
    if (!first || others.length === 0) return typed;
    const isOne = others.length === 1;
    let meant = likely;
    const isConfirmed = await confirm({
      title: isOne ? "Is it this unit?" : "Are they these units?",
      message: `You have ${others.map(equipmentName).join(", ")}. The type chosen here is ${equipmentLabels[first.type]}.`,
      confirmLabel: isOne ? "Yes, that one" : "Yes, those",
      alternative: { label: isOne ? "No, a new unit" : "No, new units", onChosen: () => void (meant = typed) },
    });
    return isConfirmed ? meant : undefined;
  };
}
