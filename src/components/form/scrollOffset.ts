/** Room for a field's label. */
const TOP_MARGIN = 36;
/** Room for a field's error and the control after it. */
const BOTTOM_MARGIN = 76;

/** A vertical range, in points from the top of a scroll view's content. */
interface VerticalRange {
  top: number;
  height: number;
}

/** The scroll offset nearest to `viewport.top` that shows `field`. Its margins shrink to fit. */
export function calculateScrollOffset(field: VerticalRange, viewport: VerticalRange): number {
  const spareHeight = Math.max(0, viewport.height - field.height);
  const topMargin = Math.min(TOP_MARGIN, spareHeight);
  const bottomMargin = Math.min(BOTTOM_MARGIN, spareHeight - topMargin);
  const minOffset = field.top + field.height + bottomMargin - viewport.height;
  const maxOffset = field.top - topMargin;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.top)));
}
