import { buildArcPath } from './dialGeometry';

export const RING_RADIUS = 101;
export const RING_WIDTH = 11;
export const DEGREES_PER_HOUR = 15;

const GAP_ANGLE = 1.2;
/** iOS fills the whole dial with the gradient of a stroke whose path is empty. */
const MIN_WORK_ANGLE = 0.1;
/** Each half of the ring stops short of 180°, because an arc of 360° draws nothing. */
const MAX_ANGLE = 179.9;

export interface DayHours {
  workHours: number;
  commuteHours: number;
}

interface DayArcs {
  work: string;
  commute: string;
  rest: string;
}

/**
 * Returns the paths of the ring: work centred on the top, half of the commute at each end, and the
 * rest of the day below. `progress` grows work and commute from the top, from 0 to 1.
 */
export function buildDayArcs({ workHours, commuteHours }: DayHours, progress: number): DayArcs {
  'worklet';
  const halfAnglePerHour = (DEGREES_PER_HOUR / 2) * progress;
  const workEnd = Math.min(Math.max(workHours * halfAnglePerHour, MIN_WORK_ANGLE), MAX_ANGLE);
  const commuteStart = workEnd + GAP_ANGLE;
  const commuteEnd = Math.min(commuteStart + commuteHours * halfAnglePerHour, MAX_ANGLE);
  const restStart = commuteEnd + GAP_ANGLE;

  return {
    work: buildArcPath(RING_RADIUS, -workEnd, workEnd),
    commute:
      buildArcPath(RING_RADIUS, commuteStart, commuteEnd) +
      buildArcPath(RING_RADIUS, -commuteEnd, -commuteStart),
    rest: buildArcPath(RING_RADIUS, restStart, 360 - restStart),
  };
}
