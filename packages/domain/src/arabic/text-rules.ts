/** The two options that a teacher sets on an exercise with a typed answer. */
export interface TextRules {
  vowels: 'ignored' | 'required';
  spelling: 'exact' | 'lenient';
}
