import { create } from 'qrcode';

/** The blank border that a scanner needs, in modules. */
const QUIET = 4;

export function QrCode({ text, className }: { text: string; className?: string }) {
  const { size, data } = create(text).modules;
  const squares = [...data].map((isDark, at) =>
    isDark ? `M${QUIET + (at % size)} ${QUIET + Math.floor(at / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET;

  return (
    <svg role="img" aria-label={text} viewBox={`0 0 ${side} ${side}`} className={className}>
      <rect width={side} height={side} fill="white" />
      <path d={squares.join('')} fill="black" shapeRendering="crispEdges" />
    </svg>
  );
}
