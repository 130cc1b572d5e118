/** An S-shaped path that climbs towards a dot. The wordmark and the app icons both draw it. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  path: 'M19 89H62a19 19 0 0 0 0-38H38a19 19 0 0 1 0-38H53',
  strokeWidth: 18,
  dot: { cx: 79, cy: 13, r: 11 },
} as const;
