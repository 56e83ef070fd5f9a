// Positions and velocities are in pages: position 2.5 is halfway from index 2 to index 3.

const PAGE_GAP = 16;
const OVERSCROLL_RESISTANCE = 0.3;
const MOMENTUM_SECONDS = 0.15;
const TURN_THRESHOLD = 0.25;

export function getPageWidth(boxSize) {
  return boxSize.width + PAGE_GAP;
}

/** Returns the position to show when a drag reaches `position`, with resistance past the ends. */
export function resistOverscroll(position, pageCount) {
  "worklet";
  const boundedPosition = Math.min(pageCount - 1, Math.max(0, position));
  return boundedPosition + (position - boundedPosition) * OVERSCROLL_RESISTANCE;
}

/** Returns the index on which a drag of `distance` settles: its own, or the one it moved toward. */
export function getSwipeTarget({ startIndex, distance, velocity, pageCount }) {
  "worklet";
  const direction = Math.sign(distance);
  const projectedDistance = (distance + velocity * MOMENTUM_SECONDS) * direction;
  const step = projectedDistance < TURN_THRESHOLD ? 0 : direction;
  return Math.min(pageCount - 1, Math.max(0, startIndex + step));
}
