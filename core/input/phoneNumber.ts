/** The first phone number in free text, as digits and perhaps a plus. Nothing else reaches a dialler, where * and # are commands. */
export function phoneNumberIn(text: string) {
  const plain = text
    .normalize("NFKC")
    .replace(/\S+@\S+/g, ",")
    // "+44 (0)20…" is dialled without the nought.
    .replace(/(\+\d+\s*)\(0\)/, "$1");
  const runs = plain.match(/\+?[\d(][\d ().\u2010-\u2015-]*\d/g) ?? [];
  return runs.map((run) => run.replace(/[^\d+]/g, "")).find((number) => /^\+?\d{7,15}$/.test(number));
}
