/** Accents, the vowel points of Hebrew and Arabic, and invisible characters. Other scripts need their marks. */
const IGNORED = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u00AD\u200B-\u200F]/g;
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
/** A character of a script that has no spaces counts as a word, so that part of a name finds it. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]`;
const WORD = new RegExp(String.raw`${UNSPACED}\p{M}*|[[\p{L}\p{N}\p{M}]--${UNSPACED}]+`, 'gv');

const SHORT_FOR: Record<string, string[]> = {
  av: ['avenue', 'avenida'],
  ave: ['avenue'],
  bd: ['boulevard'],
  blvd: ['boulevard'],
  dr: ['drive'],
  ln: ['lane'],
  mt: ['mount'],
  pl: ['place'],
  rd: ['road'],
  sq: ['square'],
  st: ['saint', 'street'],
  ste: ['sainte'],
  str: ['strasse'],
};

/** The words of a name or a search, whatever their case, accents and punctuation. */
export function wordsOf(text: string): string[] {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(NOT_PLAIN, (letter) => PLAIN[letter]!);
  return plain.match(WORD) ?? [];
}

export function spellingsOf(word: string): string[] {
  return [word, ...(Object.hasOwn(SHORT_FOR, word) ? SHORT_FOR[word]! : [])];
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}
