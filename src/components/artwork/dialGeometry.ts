// Angles are in degrees, clockwise from the top, around the origin.

function formatPoint(radius: number, angle: number): string {
  'worklet';
  const radians = (angle * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

/** Returns a clockwise arc of less than 360°. It has no length if `endAngle` <= `startAngle`. */
export function buildArcPath(radius: number, startAngle: number, endAngle: number): string {
  'worklet';
  const start = `M${formatPoint(radius, startAngle)}`;
  if (endAngle <= startAngle) return start;
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return `${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(radius, endAngle)}`;
}

/** Returns one radial line for each of `angles`. */
export function buildTicksPath(angles: number[], innerRadius: number, outerRadius: number): string {
  return angles
    .map((angle) => `M${formatPoint(innerRadius, angle)}L${formatPoint(outerRadius, angle)}`)
    .join('');
}

/** Returns the multiples of `step` that are at most `maxAngle` from the top, on both sides. */
export function listAngles(step: number, maxAngle = 180): number[] {
  return Array.from({ length: 360 / step }, (_, index) => 180 - index * step).filter(
    (angle) => Math.abs(angle) <= maxAngle,
  );
}
