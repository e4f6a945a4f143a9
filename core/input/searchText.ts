// Letters that Unicode does not split into a base and an accent.
const plainLetters: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };

/** Folds case, accents and apostrophes, so that "muller" finds "Müller" and "obrien" finds "O’Brien". */
export const foldForSearch = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .replace(/[ßæœøłđıς]/g, (letter) => plainLetters[letter] ?? letter);
