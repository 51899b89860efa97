/** The rules that a teacher can ask for, in the families and order of a tajweed primer. */
export const TAJWEED_FAMILIES = {
  nunSakina: ['izhar', 'idghamWithGhunna', 'idghamWithoutGhunna', 'iqlab', 'ikhfa'],
  mimSakina: ['izharShafawi', 'idghamShafawi', 'ikhfaShafawi'],
  madd: ['maddTabii', 'maddMuttasil', 'maddMunfasil', 'maddLazim', 'maddArid'],
  letters: ['ghunna', 'qalqala', 'lamShamsiyya', 'lamQamariyya', 'tafkhim', 'tarqiq'],
} as const;

export type TajweedFamily = keyof typeof TAJWEED_FAMILIES;
export type TajweedRule = (typeof TAJWEED_FAMILIES)[TajweedFamily][number];

export const TAJWEED_RULES: readonly TajweedRule[] = Object.values(TAJWEED_FAMILIES).flat();

const FINAL_NUN = /(ن[\u0652\u06e1\u06e2]?|[\u064b-\u064d\u0656\u0657\u065e]\p{M}*[اى]?)$/u;
const FINAL_MIM = /م[\u0652\u06e1]?$/;
const FINAL_MADD = /[\u0670اآويى\u06e5\u06e6]\u0653?(ا\p{M}?)?$/u;

/** How the first word ends and the second begins, for the rules that can fall between two. */
const MEETINGS: Partial<Record<TajweedRule, [end: RegExp, start: RegExp]>> = {
  izhar: [FINAL_NUN, /^[ءأإآهعحغخ]/],
  idghamWithGhunna: [FINAL_NUN, /^[ينمو]/],
  idghamWithoutGhunna: [FINAL_NUN, /^[لر]/],
  iqlab: [FINAL_NUN, /^ب/],
  ikhfa: [FINAL_NUN, /^[تثجدذزسشصضطظفقك]/],
  izharShafawi: [FINAL_MIM, /^[^بمٱ]/],
  idghamShafawi: [FINAL_MIM, /^م/],
  ikhfaShafawi: [FINAL_MIM, /^ب/],
  maddMunfasil: [FINAL_MADD, /^[ءأإآ]/],
};

/** Whether the rule arises where these two words meet, and so belongs to both. */
export function fallsBetween(rule: TajweedRule, first = '', second = ''): boolean {
  const meeting = MEETINGS[rule];
  return meeting !== undefined && meeting[0].test(first) && meeting[1].test(second);
}
