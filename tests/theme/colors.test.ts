import { type ColorName, colors, toneColors } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrast(foreground: ColorName, fill: ColorName): number {
  const luminances = [foreground, fill].map((name) => calculateLuminance(colors[name]) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each<{ foreground: ColorName; fill: ColorName }>([
  ...Object.values(toneColors),
  { foreground: 'textMuted', fill: 'card' },
  { foreground: 'textMuted', fill: 'input' },
  { foreground: 'danger', fill: 'card' },
  { foreground: 'onAccent', fill: 'accent' },
])('gives $foreground on $fill a contrast of at least 4.5', ({ foreground, fill }) => {
  expect(calculateContrast(foreground, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
