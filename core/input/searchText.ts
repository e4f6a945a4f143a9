// Letters that Unicode does not split into a base and an accent.
const plainLetters: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };

/** Folds case, accents and apostrophes, so that "muller" finds "Müller" and "obrien" finds "O’Brien". */
export const foldForSearch = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .replace(/[ßæœøłđıς]/g, (letter) => plainLetters[letter] ?? letter);

/** Claim and phone numbers are punctuated in any way, or not at all. */
export const withoutPunctuation = (text: string) => text.replace(/[\s#+()./:_\u2010-\u2015-]/g, "");

/** For each word that was typed, the spellings that count as finding it. */
export function searchWords(search: string) {
  const typed = foldForSearch(search).match(/[^\s,]+/g) ?? [];
  // A dash or a # that stands alone between words is not one of them.
  const words = typed.some(withoutPunctuation) ? typed.filter(withoutPunctuation) : typed;
  // An American number may be typed with its country code.
  return words.map((word) => [word, withoutPunctuation(word).replace(/^1(?=\d{10}$)/, "") || word]);
}
