export const svg = (width: number, height: number, ground: string, shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 2}" height="${height * 2}" viewBox="0 0 ${width} ${height}">
    <rect width="${width}" height="${height}" fill="${ground}"/>${shapes}
  </svg>`;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join(' ');

/** `waist` is how far the notches are from the centre, as a share of the radius. */
export function star(
  x: number,
  y: number,
  radius: number,
  fill: string,
  { points = 5, waist = 0.48 } = {},
) {
  const corners = repeat(points * 2, (corner) => {
    const angle = (corner * Math.PI) / points;
    const reach = corner % 2 === 0 ? radius : radius * waist;
    return `${x + reach * Math.sin(angle)},${y - reach * Math.cos(angle)}`;
  });
  return `<polygon points="${corners}" fill="${fill}"/>`;
}
