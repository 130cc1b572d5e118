// Subsets Ionicons to the names in assets/iconNames.json. The whole font is 390 kB.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import iconNames from '@/assets/iconNames.json';

const IONICONS_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT_DIRECTORY = 'assets/generated';

const codePointByName: Record<string, number> = JSON.parse(
  readFileSync(`${IONICONS_DIRECTORY}/glyphmaps/Ionicons.json`, 'utf8'),
);

function getCodePoint(iconName: string): number {
  const codePoint = codePointByName[iconName];
  if (codePoint === undefined) throw new Error(`iconName ${iconName} is not in Ionicons`);
  return codePoint;
}

async function generateIconFont(): Promise<void> {
  const glyphMap = Object.fromEntries(iconNames.map((name) => [name, getCodePoint(name)]));
  const font = await subsetFont(
    readFileSync(`${IONICONS_DIRECTORY}/Fonts/Ionicons.ttf`),
    String.fromCodePoint(...Object.values(glyphMap)),
    { targetFormat: 'truetype' },
  );

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/iconFont.ttf`, font);
  writeFileSync(`${OUTPUT_DIRECTORY}/iconGlyphs.json`, JSON.stringify(glyphMap));
}

void generateIconFont();
