import { createRoundedRectPath } from '../diagram/path';
import { intersectsRect, type Point, type Rect } from '../geometry';
import { getOutlineRect } from './match-paths';

/** `x` and `y` are the center, in diagram coordinates multiplied by the zoom. Sizes are in screen pixels. */
export interface Badge extends Point {
  /** The position in the match order, from 1. */
  readonly ordinal: number;
  readonly width: number;
  readonly height: number;
}

interface BadgeLayout {
  readonly currentBadge: Badge | null;
  readonly otherBadges: readonly Badge[];
}

interface BadgeFrame {
  /** The drawn part of the diagram, which extends beyond the screen. */
  readonly region: Rect;
  /** The part of the diagram that the user sees. */
  readonly visibleRect: Rect;
  readonly zoom: number;
}

export const MAX_BADGE_COUNT = 50;
const BADGE_HEIGHT_PX = 22;
const CURRENT_BADGE_HEIGHT_PX = 28;
const DIGIT_WIDTH_RATIO = 0.34;
const MIN_GAP_PX = 2;
const MIN_OUTSET_PX = 2;
const MAX_OUTSET_RATIO = 0.42;
/** Bounds the collision tests when a low zoom puts thousands of matches on the screen. */
const MAX_CANDIDATE_COUNT = 200;

/** Places badges on the current match, then on visible matches, then on the rest of the region. None overlap. */
export function layoutBadges(
  matchBounds: readonly Rect[],
  currentIndex: number,
  frame: BadgeFrame,
): BadgeLayout {
  const hasCurrentBadge = currentIndex >= 0 && intersectsRect(matchBounds[currentIndex], frame.region);
  const currentBadge = hasCurrentBadge
    ? listBadgePositions(matchBounds[currentIndex], currentIndex, CURRENT_BADGE_HEIGHT_PX, frame)[0]
    : null;

  const badges = currentBadge ? [currentBadge] : [];
  for (const index of listCandidateIndexes(matchBounds, frame)) {
    if (badges.length === MAX_BADGE_COUNT) break;
    if (index === currentIndex) continue;
    const badge = listBadgePositions(matchBounds[index], index, BADGE_HEIGHT_PX, frame).find(
      (position) => !overlapsAnyBadge(position, badges),
    );
    if (badge) badges.push(badge);
  }
  return { currentBadge, otherBadges: badges.filter((badge) => badge !== currentBadge) };
}

export function createBadgePath(badges: readonly Badge[]): string {
  return badges
    .map(({ x, y, width, height }) =>
      createRoundedRectPath({ x: x - width / 2, y: y - height / 2, width, height }, height / 2),
    )
    .join('');
}

function listCandidateIndexes(matchBounds: readonly Rect[], { region, visibleRect }: BadgeFrame): number[] {
  const visibleIndexes: number[] = [];
  const offscreenIndexes: number[] = [];
  for (let index = 0; index < matchBounds.length && visibleIndexes.length < MAX_CANDIDATE_COUNT; index++) {
    if (intersectsRect(matchBounds[index], visibleRect)) visibleIndexes.push(index);
    else if (intersectsRect(matchBounds[index], region)) offscreenIndexes.push(index);
  }
  return visibleIndexes.concat(offscreenIndexes).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the top-left corner, and an alternative beside it for a child in the corner of a matching container. */
function listBadgePositions(
  bounds: Rect,
  index: number,
  height: number,
  { visibleRect, zoom }: BadgeFrame,
): Badge[] {
  const ordinal = index + 1;
  const width = height * (1 + DIGIT_WIDTH_RATIO * Math.max(0, String(ordinal).length - 2));
  const outline = getOutlineRect(bounds, zoom);
  // The badge of a match whose corner is off the screen moves along the outline into view.
  const isVisible = intersectsRect(bounds, visibleRect);
  const minX = isVisible ? visibleRect.x * zoom + width / 2 + MIN_GAP_PX : -Infinity;
  const minY = isVisible ? visibleRect.y * zoom + height / 2 + MIN_GAP_PX : -Infinity;
  // The smaller the match is on the screen, the further its badge moves outward, so as not to hide it.
  const outset = Math.max(MIN_OUTSET_PX, height * MAX_OUTSET_RATIO - (outline.height * zoom) / 4);
  const x = Math.max(outline.x * zoom - outset, minX);
  const corner = { ordinal, width, height, x, y: Math.max(outline.y * zoom - outset, minY) };
  const shiftedX = x + width + CURRENT_BADGE_HEIGHT_PX / 2;
  const hasRoomToShift = shiftedX + width / 2 < (outline.x + outline.width) * zoom;
  return hasRoomToShift ? [corner, { ...corner, x: shiftedX }] : [corner];
}

function overlapsAnyBadge({ x, y, width, height }: Badge, badges: readonly Badge[]): boolean {
  // The most recent badges are the nearest, because the candidates come in reading order.
  for (let index = badges.length - 1; index >= 0; index--) {
    const other = badges[index];
    if (
      Math.abs(other.x - x) < (other.width + width) / 2 + MIN_GAP_PX &&
      Math.abs(other.y - y) < (other.height + height) / 2 + MIN_GAP_PX
    )
      return true;
  }
  return false;
}
