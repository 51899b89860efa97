import type { Brand } from '@icc/theme';
import type { Person } from '../people';
import { alphabet } from './courses/alphabet';
import { greetings } from './courses/greetings';
import { numbers } from './courses/numbers';
import { suras } from './courses/suras';
import { lantern, pomegranate } from './drawings/logos';
import { boats, daybreak, fiveStars, teaForTwo } from './drawings/scenes';
import { things } from './drawings/things';
import type { SampleCourse, Shelf } from './materials';
import { CLASSMATES, FRENCH_TEACHER, STUDENT, TEACHER, type Student } from './people';

export interface SampleClass {
  name: string;
  course: SampleCourse;
  students: Student[];
  memorises?: boolean;
}

export interface SampleInstitute {
  name: string;
  timeZone: string;
  brand: Brand;
  /** SVG. */
  logo: string;
  owner: Person;
  shelf: Shelf;
  classes: SampleClass[];
}

export const INSTITUTES: SampleInstitute[] = [
  {
    name: 'Al-Noor Institute',
    timeZone: 'Europe/London',
    brand: {
      primary: '#0f5d56',
      secondary: '#d4a23c',
      fontHeading: 'readex-pro',
      fontBody: 'ibm-plex-sans-arabic',
    },
    logo: lantern,
    owner: TEACHER,
    shelf: {
      folder: 'al-noor',
      pictures: { ...things, boats, daybreak, fiveStars },
      suras: [1, 112, 113, 114],
    },
    classes: [
      { name: 'Saturday morning', course: alphabet, students: [STUDENT, ...CLASSMATES] },
      {
        name: 'Sunday Quran circle',
        course: suras,
        memorises: true,
        students: [STUDENT, ...CLASSMATES.slice(1, 11)],
      },
      { name: 'Wednesday club', course: numbers, students: CLASSMATES.slice(0, 4) },
    ],
  },
  {
    name: 'Institut Le Grenadier',
    timeZone: 'Europe/Paris',
    brand: { primary: '#8e1f3d', secondary: '#e8793a', fontHeading: 'amiri', fontBody: 'tajawal' },
    logo: pomegranate,
    owner: FRENCH_TEACHER,
    shelf: { folder: 'grenadier', pictures: { teaForTwo }, suras: [] },
    classes: [
      { name: 'Mardi soir', course: greetings, students: [STUDENT, ...CLASSMATES.slice(3, 8)] },
    ],
  },
];
