export const ALPHABET: readonly string[] = Array.from('ابتثجحخدذرزسشصضطظعغفقكلمنهوي');

/** Written in words, though not counted among the 28. */
export const OTHER_LETTERS: readonly string[] = Array.from('ءأإآؤئةى');

/** No letter of the alphabet has two families, so a set of choices never points to one member. */
const FAMILIES = ['بتثني', 'جحخعغ', 'دذرز', 'سشصض', 'فقمهو', 'اطظكل', 'أإآا', 'ءؤئ', 'ةهت', 'ىيئ'];

/** The letters that a beginner takes for this one. */
export function lookAlikes(letter: string): string[] {
  const families = FAMILIES.map((family) => Array.from(family));
  const family = families.find((members) => members.includes(letter)) ?? [];
  return family.filter((member) => member !== letter);
}
