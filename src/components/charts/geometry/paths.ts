import type { Point, Rectangle } from '../chart.types';

function formatPair(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function buildClockwiseArc(radius: number, endX: number, endY: number): string {
  return `A${formatPair(radius, radius)} 0 0 1 ${formatPair(endX, endY)}`;
}

export function buildLinePath(polylines: readonly Point[][]): string {
  return polylines
    .filter((points) => points.length > 1)
    .map((points) => `M${points.map(({ x, y }) => formatPair(x, y)).join('L')}`)
    .join('');
}

/** Outlines the region between each polyline and `baselineY`, for filling. */
export function buildAreaPath(polylines: readonly Point[][], baselineY: number): string {
  const projectToBaseline = ({ x }: Point) => ({ x, y: baselineY });
  return buildLinePath(
    polylines.map((points) => [
      ...points.slice(0, 1).map(projectToBaseline),
      ...points,
      ...points.slice(-1).map(projectToBaseline),
    ]),
  );
}

export function buildDotsPath(centers: readonly Point[], radius: number): string {
  return centers.map((center) => buildArcPath(center, radius, 0, 360)).join('');
}

export function buildRoundedRectanglesPath(
  rectangles: readonly Rectangle[],
  maxRadius: number,
): string {
  return rectangles
    .flatMap(({ x, y, width, height }) => {
      const radius = Math.min(maxRadius, width / 2, height / 2);
      const right = x + width;
      const bottom = y + height;
      return [
        `M${formatPair(x, y + radius)}${buildClockwiseArc(radius, x + radius, y)}`,
        `L${formatPair(right - radius, y)}${buildClockwiseArc(radius, right, y + radius)}`,
        `L${formatPair(right, bottom - radius)}${buildClockwiseArc(radius, right - radius, bottom)}`,
        `L${formatPair(x + radius, bottom)}${buildClockwiseArc(radius, x, bottom - radius)}Z`,
      ];
    })
    .join('');
}

/** Angles run clockwise from the top. */
export function buildArcPath(
  center: Point,
  radius: number,
  startDegrees: number,
  sweepDegrees: number,
): string {
  // Drawn in two halves, because a single SVG arc cannot end where it starts.
  return [0, 0.5, 1]
    .map((fraction) => {
      const radians = ((startDegrees + sweepDegrees * fraction) * Math.PI) / 180;
      const x = center.x + radius * Math.sin(radians);
      const y = center.y - radius * Math.cos(radians);
      return fraction === 0 ? `M${formatPair(x, y)}` : buildClockwiseArc(radius, x, y);
    })
    .join('');
}
