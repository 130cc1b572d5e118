// Renders the brand mark into assets/. Usage: npm run generate:icons
import { execFileSync } from 'node:child_process';

import { chromium } from '@playwright/test';

import { BRAND_MARK } from '@/theme/brandMark';
import { colors } from '@/theme/colors';

interface IconDefinition {
  fileName: string;
  pixelSize: number;
  /** The width of the mark as a ratio of the image's. */
  markRatio: number;
  pathColor: string;
  backgroundColor: string;
}

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    markRatio: 0.6,
    pathColor: colors.accent,
    backgroundColor: colors.page,
  },
  // Android's masks keep only a central circle of 61% of the width.
  {
    fileName: 'adaptive-icon.png',
    pixelSize: 1024,
    markRatio: 0.4,
    pathColor: colors.accent,
    backgroundColor: 'none',
  },
  // Android reads only the alpha channel of a notification icon.
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    markRatio: 0.8,
    pathColor: colors.textPrimary,
    backgroundColor: 'none',
  },
  {
    fileName: 'splash-icon.png',
    pixelSize: 1024,
    markRatio: 0.6,
    pathColor: colors.accent,
    backgroundColor: 'none',
  },
];

function buildSvg({ markRatio, pathColor, backgroundColor }: IconDefinition): string {
  const { viewBoxSize, path, strokeWidth, dot } = BRAND_MARK;
  const imageSize = viewBoxSize / markRatio;
  const margin = (imageSize - viewBoxSize) / 2;

  return `
    <svg viewBox="0 0 ${imageSize} ${imageSize}" style="position: fixed; inset: 0; background: ${backgroundColor}">
      <g transform="translate(${margin} ${margin})">
        <path d="${path}" fill="none" stroke="${pathColor}" stroke-width="${strokeWidth}"
          stroke-linecap="round" />
        <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${colors.textPrimary}" />
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });

  for (const icon of ICONS) {
    const page = await browser.newPage({
      viewport: { width: icon.pixelSize, height: icon.pixelSize },
    });
    await page.setContent(buildSvg(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
