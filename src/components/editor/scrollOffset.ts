import { spacing } from '../../theme/metrics';

const FIELD_MARGIN = spacing.sm;

/** A vertical range in the coordinates of the scroll content. */
export type VerticalRange = { top: number; height: number };

export function getTopAlignedOffset(field: VerticalRange): number {
  return Math.max(field.top - FIELD_MARGIN, 0);
}

/**
 * The scroll offset nearest to `viewport.top` that shows all of `field`. A field taller than the
 * viewport shows its bottom, where the input and the error are.
 */
export function getRevealOffset(field: VerticalRange, viewport: VerticalRange): number {
  const bottomAlignedOffset = field.top + field.height + FIELD_MARGIN - viewport.height;
  return Math.max(Math.min(viewport.top, getTopAlignedOffset(field)), bottomAlignedOffset);
}
