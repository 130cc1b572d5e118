import { writeFileSync } from 'node:fs';

import { buildIndexes, INDEXES_PATH } from './rules/buildIndexes';
import { buildRules, RULES_PATH } from './rules/buildRules';

writeFileSync(RULES_PATH, buildRules());
writeFileSync(INDEXES_PATH, `${JSON.stringify(buildIndexes(), null, 2)}\n`);
console.log(`Wrote ${RULES_PATH} and ${INDEXES_PATH}`);
