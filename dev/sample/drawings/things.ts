import { repeat, star, svg } from './svg';

const card = (ground: string, shapes: string) => svg(320, 200, ground, shapes);

const NIGHT = '#1d2f4f';
const farStars = [
  [44, 46],
  [72, 148],
  [262, 38],
  [284, 122],
  [240, 168],
]
  .map(([x = 0, y = 0]) => `<circle cx="${x}" cy="${y}" r="2" fill="#9fb2d4"/>`)
  .join('');

/** The first words that a child reads. */
export const things = {
  door: card(
    '#f1e4c8',
    `
    <rect y="180" width="320" height="20" fill="#d9c49a"/>
    <path d="M104 180V88c0-38 34-54 56-72 22 18 56 34 56 72v92z" fill="#d4a23c"/>
    <path d="M115 180V90c0-32 27-45 45-60 18 15 45 28 45 60v90z" fill="#0f5d56"/>
    <path d="M160 31v149" stroke="#083b36" stroke-width="3"/>
    <g fill="none" stroke="#f3d78f" stroke-width="3"><circle cx="147" cy="122" r="6"/><circle cx="173" cy="122" r="6"/></g>`,
  ),

  house: card(
    '#d8ecf0',
    `
    <rect y="170" width="320" height="30" fill="#8fb783"/>
    <rect x="192" y="40" width="16" height="36" fill="#8c4630"/>
    <rect x="98" y="90" width="124" height="86" fill="#fbf3df"/>
    <path d="M82 94 160 28l78 66z" fill="#b85c3e"/>
    <path d="M146 176v-38a14 14 0 0 1 28 0v38z" fill="#0f5d56"/>
    <path d="M110 112h24v24h-24zM186 112h24v24h-24z" fill="#e6b650"/>`,
  ),

  moon: card(
    NIGHT,
    `${farStars}
    <circle cx="160" cy="100" r="66" fill="#f6ecc9"/>
    <g fill="#e0d2a2"><circle cx="138" cy="78" r="14"/><circle cx="184" cy="112" r="18"/><circle cx="142" cy="130" r="8"/><circle cx="180" cy="66" r="6"/></g>`,
  ),

  star: card(NIGHT, farStars + star(160, 106, 74, '#f2c75c')),

  sun: card(
    '#cfe8f5',
    `
    ${star(160, 100, 84, '#f0a93b', { points: 12, waist: 0.66 })}
    <circle cx="160" cy="100" r="48" fill="#fbd55e"/>`,
  ),

  book: card(
    '#f1e4c8',
    `
    <path d="M58 52h204v112h-86a18 10 0 0 1-32 0H58z" fill="#b85c3e"/>
    <path d="M160 54c-26-18-60-18-92-12v110c32-6 66-6 92 8 26-14 60-14 92-8V42c-32-6-66-6-92 12z" fill="#fffdf6"/>
    <g fill="none" stroke="#c9bb98" stroke-width="3" stroke-linecap="round">
      <path d="M160 56v102"/>
      ${repeat(4, (line) => `<path d="M82 ${64 + line * 21}q34-5 64 7m28 0q30-12 64-7"/>`)}
    </g>`,
  ),
};
