// Checks the output of `npm run export`: Hermes bytecode for both platforms, and no dev code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { z } from 'zod/v3';

const OUTPUT_DIRECTORY = 'dist';

const platformSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  assert.ok(
    sources.includes('/app/App.tsx'),
    `The ${platform} source map does not list /app/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests)\//.test(source)),
    [],
  );
  console.log(
    `${platform}: Hermes bytecode of ${sources.length} modules, none from dev/ or tests/`,
  );
}
