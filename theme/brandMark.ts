/** A path that climbs two steps towards a dot. The wordmark and the app icons both draw it. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  path: 'M8 88H24Q36 88 36 76V68Q36 56 48 56H52Q64 56 64 44V44',
  strokeWidth: 15,
  dot: { cx: 82, cy: 18, r: 13 },
} as const;
