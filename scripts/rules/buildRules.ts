import { readFileSync } from 'node:fs';

import {
  COLLECTION_DEFINITIONS,
  COLLECTION_NAMES,
  type CollectionName,
} from '@/domain/records/collections';

import {
  buildCondition,
  buildStringCondition,
  formatList,
  PATTERN_SCHEMAS,
} from './buildCondition';

// Relative to the repository root, where npm runs its scripts.
const TEMPLATE_PATH = 'scripts/rules/firestore.rules.template';
export const RULES_PATH = 'firestore.rules';

function buildPatternFunctions(): string[] {
  return Object.entries(PATTERN_SCHEMAS).map(
    ([functionName, schema]) => `\
    function ${functionName}(value) {
      return ${buildStringCondition('value', schema)};
    }`,
  );
}

function buildCollectionBlock(collection: CollectionName): string {
  const { shape } = COLLECTION_DEFINITIONS[collection].schema;
  // Reading an absent field is an error, which denies the write, so every field is required.
  const conditions = [
    `data.keys().hasOnly(${formatList(['userId', 'revision', ...Object.keys(shape)])})`,
    ...Object.entries(shape).map(([field, schema]) => buildCondition(`data.${field}`, schema)),
  ];
  return `\
      match /${collection}/{id} {
        function isValidRecord(data) {
          return ${conditions.join('\n            && ')};
        }

        allow read: if isOwner();
        allow create, update: if canWriteRecord('${collection}', id)
          && (isTombstone(request.resource.data) || isValidRecord(request.resource.data));
      }`;
}

export function buildRules(): string {
  return (
    readFileSync(TEMPLATE_PATH, 'utf8')
      // A replacement function keeps the `$` of a pattern literal.
      .replace('{{patternFunctions}}', () => buildPatternFunctions().join('\n\n'))
      .replace('{{collectionNames}}', () => formatList(COLLECTION_NAMES))
      .replace('{{collectionBlocks}}', () =>
        COLLECTION_NAMES.map(buildCollectionBlock).join('\n\n'),
      )
  );
}
