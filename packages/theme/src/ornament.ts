/** Where the edges of two squares cross, when one is turned 45° on the other. */
const INNER_RADIUS = Math.SQRT1_2 / Math.cos(Math.PI / 8);

/** SVG path of the khatam, the eight-pointed star that is the product's one ornament. */
export function khatamPath(centreX: number, centreY: number, radius: number): string {
  const corners = Array.from({ length: 16 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const reach = index % 2 === 0 ? radius : radius * INNER_RADIUS;
    const [x, y] = [centreX + reach * Math.sin(angle), centreY - reach * Math.cos(angle)];
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** One tile of the star-and-cross lattice. Repeated, the stars meet at their points. */
export const LATTICE = { size: 56, path: khatamPath(28, 28, 28) + khatamPath(28, 28, 13) } as const;
