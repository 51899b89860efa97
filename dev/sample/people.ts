import type { Language } from '@icc/domain';
import type { Person } from '../people';

export interface Student extends Person {
  /** The share of a course that they have been through. */
  pace: number;
  /** The share of their answers that are right. */
  accuracy: number;
}

const person = (mailbox: string, displayName: string, language: Language): Person => ({
  email: `${mailbox}@example.org`,
  password: 'sample-institute',
  displayName,
  language,
});

export const TEACHER = person('teacher', 'Sample Teacher', 'en');
export const COLLEAGUE = person('colleague', 'Sample Colleague', 'en');
export const FRENCH_TEACHER = person('professeur', 'Professeur d’essai', 'fr');

export const STUDENT: Student = {
  ...person('student', 'Sample Student', 'en'),
  pace: 0.45,
  accuracy: 0.85,
};

export const CLASSMATES: Student[] = [
  { ...person('adam', 'Adam', 'en'), pace: 0.7, accuracy: 0.75 },
  { ...person('aisha', 'Aisha', 'en'), pace: 1, accuracy: 0.97 },
  { ...person('bilal', 'Bilal', 'ur'), pace: 0.55, accuracy: 0.6 },
  { ...person('fatou', 'Fatou', 'fr'), pace: 0.9, accuracy: 0.85 },
  { ...person('hamza', 'Hamza', 'en'), pace: 0.3, accuracy: 0.5 },
  { ...person('idris', 'Idris', 'en'), pace: 0, accuracy: 0 },
  { ...person('ines', 'Inès', 'fr'), pace: 1, accuracy: 0.8 },
  { ...person('maryam', 'Maryam', 'en'), pace: 0.8, accuracy: 0.92 },
  { ...person('safiya', 'Safiya', 'en'), pace: 0.65, accuracy: 0.9 },
  { ...person('yusuf', 'Yusuf', 'en'), pace: 1, accuracy: 0.7 },
  { ...person('zaynab', 'زینب', 'ur'), pace: 0.85, accuracy: 0.88 },
  { ...person('umar', 'عمر', 'ar'), pace: 0.6, accuracy: 0.8 },
];

export const FAMILY: Student = { ...person('family', 'Layla', 'en'), pace: 0.4, accuracy: 0.8 };
export const FAMILY_PIN = '1234';

export const EVERYONE = [TEACHER, COLLEAGUE, FRENCH_TEACHER, STUDENT, FAMILY, ...CLASSMATES];
