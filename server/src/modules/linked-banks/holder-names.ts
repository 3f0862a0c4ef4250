const NAME_SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);

/** Banks write these letters in ASCII, and Unicode gives them no decomposition. */
const ASCII_FORMS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', ı: 'i' };

function splitName(name: string): string[] {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '')
    .replace(/\p{Letter}/gu, (letter) => ASCII_FORMS[letter] ?? letter)
    .split(/\P{Letter}+/u)
    .filter((word) => word && !NAME_SUFFIXES.has(word));
}

/**
 * True when a holder has the owner's first and last name. Banks differ in case, accents,
 * punctuation, middle names and word order, so none of those count. The business name is not
 * accepted, because the owner can edit it.
 */
export function hasMatchingHolder(holderNames: string[], legalName: string): boolean {
  const legalWords = splitName(legalName);
  const requiredWords = [legalWords[0], legalWords.at(-1)];
  return holderNames.some((holderName) => {
    const holderWords = splitName(holderName);
    return requiredWords.every((word) => word !== undefined && holderWords.includes(word));
  });
}
