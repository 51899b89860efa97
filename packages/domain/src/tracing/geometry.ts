export interface Point {
  x: number;
  y: number;
}

export const pointsOf = (flat: readonly number[]): Point[] =>
  flat.filter((_value, index) => index % 2 === 0).map((x, at) => ({ x, y: flat[at * 2 + 1] ?? 0 }));

export const distance = (a: Point, b: Point): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export const lengthOf = (line: readonly Point[]): number =>
  line.reduce((sum, point, index) => sum + distance(line[index - 1] ?? point, point), 0);

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const along = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const share = along <= 0 ? 0 : Math.min(along / distance(from, to) ** 2, 1);
  return distance(point, between(from, to, share));
}

const spans = (value: number, a: number, b: number, reach: number) =>
  value >= Math.min(a, b) - reach && value <= Math.max(a, b) + reach;

/** Most segments are ruled out by their box, which is much cheaper than their distance. */
const isNearSegment = (point: Point, from: Point, to: Point, reach: number) =>
  spans(point.x, from.x, to.x, reach) &&
  spans(point.y, from.y, to.y, reach) &&
  distanceToSegment(point, from, to) <= reach;

export const isNear = (point: Point, lines: readonly Point[][], reach: number): boolean =>
  lines.some((line) =>
    line.some((to, index) => isNearSegment(point, line[index - 1] ?? to, to, reach)),
  );

/** Points at even steps along a line, so that a slow finger counts no more than a quick one. */
export function resample(line: readonly Point[], step: number): Point[] {
  const samples = line.slice(0, 1);
  let ahead = step;
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    const span = distance(from, to);
    for (; ahead <= span; ahead += step) samples.push(between(from, to, ahead / span));
    ahead -= span;
  });
  return samples;
}

/** Keeps both ends, and drops every movement shorter than `gap` between them. */
export function thin(line: readonly Point[], gap: number): Point[] {
  const kept: Point[] = [];
  line.forEach((point, index) => {
    const last = kept.at(-1);
    if (!last || index === line.length - 1 || distance(last, point) >= gap) kept.push(point);
  });
  return kept;
}
