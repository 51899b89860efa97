import { repeat, star, svg } from './svg';

export const lantern = svg(
  200,
  200,
  '#fbf6e9',
  `
  ${star(100, 100, 90, '#d4a23c', { points: 8, waist: 0.765 })}
  ${star(100, 100, 82, '#0f5d56', { points: 8, waist: 0.765 })}
  <circle cx="100" cy="48" r="5" fill="none" stroke="#fbf6e9" stroke-width="3"/>
  <path d="M100 52c4 10 20 12 22 26H78c2-14 18-16 22-26zM74 82h52l-9 50H83zM82 136h36l5 9H77z" fill="#fbf6e9"/>
  <path d="M100 90c7 10 11 15 11 22a11 11 0 0 1-22 0c0-7 4-12 11-22z" fill="#d4a23c"/>`,
);

export const pomegranate = svg(
  200,
  200,
  '#fff3ea',
  `
  <path d="M84 62 74 28l17 12 9-18 9 18 17-12-10 34z" fill="#8e1f3d"/>
  <circle cx="100" cy="116" r="62" fill="#8e1f3d"/>
  <circle cx="100" cy="116" r="43" fill="#fff3ea"/>
  <circle cx="100" cy="116" r="7" fill="#8e1f3d"/>
  ${repeat(8, (seed) => `<path d="M100 105c-5-8-8-12-8-17a8 8 0 0 1 16 0c0 5-3 9-8 17z" fill="#e8793a" transform="rotate(${seed * 45} 100 116)"/>`)}`,
);
