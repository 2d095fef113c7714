const JAPANESE_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;

function getFirstCharacter(word: string): string {
  return Array.from(word)[0] ?? '';
}

/** Returns `KS` for `Ken Sato`, and the family name's first character for a Japanese name. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  if (JAPANESE_SCRIPT_PATTERN.test(firstWord)) return getFirstCharacter(firstWord);
  return [firstWord, ...otherWords.slice(-1)].map(getFirstCharacter).join('').toUpperCase();
}
