import { letterOutline } from '@icc/domain/letter-outline';
import { repeat, star, svg } from './svg';

const waves = (y: number, fill: string) =>
  `<path d="M0 ${y}${repeat(8, () => 'q15-9 30 0t30 0')}V240H0z" fill="${fill}"/>`;

/** From right to left. */
const afloat = (letter: string, place: number) =>
  `<path d="${letterOutline(letter, 'isolated')}" fill="#0f5d56" transform="translate(${262 - place * 150} 4) scale(0.8)"/>`;

export const boats = svg(
  480,
  240,
  '#f6f0e1',
  `
  <circle cx="52" cy="40" r="20" fill="#ecc66f"/>
  ${waves(144, '#cde6e3')}${waves(208, '#a9d3cf')}
  ${['ب', 'ت', 'ث'].map(afloat).join('')}`,
);

const SKY = ['#4a4f7f', '#8a6a8f', '#d38d7f', '#f3b873', '#fde6a4'];

export const daybreak = svg(
  480,
  220,
  '#27365c',
  `
  ${SKY.map((fill, band) => `<circle cx="240" cy="176" r="${238 - band * 50}" fill="${fill}"/>`).join('')}
  ${star(30, 26, 6, '#fde6a4')}${star(452, 38, 5, '#fde6a4')}
  <path d="M0 158q90-34 190 10t290-18v70H0z" fill="#2f4a5e"/>
  <path d="M0 196q130-26 250-4t230-10v38H0z" fill="#1b3042"/>`,
);

export const fiveStars = svg(
  480,
  160,
  '#1d2f4f',
  repeat(5, (place) => star(72 + place * 84, place % 2 === 0 ? 98 : 66, 34, '#f2c75c')),
);

export const teaForTwo = svg(
  480,
  220,
  '#fbe5d6',
  `
  <path d="M130 220V110c0-56 70-70 110-100 40 30 110 44 110 100v110z" fill="#f5cdb3"/>
  <rect y="190" width="480" height="30" fill="#8e1f3d"/>
  <rect x="92" y="182" width="296" height="8" rx="4" fill="#c9962f"/>
  <g fill="none" stroke="#b9832a" stroke-width="9" stroke-linecap="round"><path d="M202 156c-34-4-18-46-44-56M276 116c46-22 48 44 6 46"/></g>
  <path d="M240 58c6 16 24 18 24 40 34 34 30 66 8 84h-64c-22-18-26-50 8-84 0-22 18-24 24-40z" fill="#dba844"/>
  <circle cx="240" cy="56" r="6" fill="#b9832a"/>
  <path d="M215 99h50" stroke="#b9832a" stroke-width="4"/>
  ${star(240, 144, 18, '#8e1f3d', { points: 8, waist: 0.765 })}
  ${repeat(2, (glass) => `<g transform="translate(${106 + glass * 232})"><path d="M0 130h36l-5 52H5z" fill="#fffaf5"/><path d="M5 146h26l-3 32H8z" fill="#e8793a"/></g>`)}`,
);
