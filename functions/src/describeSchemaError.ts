import type { z } from 'zod/v3';

const MAX_DESCRIBED_ISSUE_COUNT = 5;

function describeIssue(issue: z.ZodIssue): string {
  const path = issue.path.join('.') || 'value';
  if (issue.code === 'too_big') return `${path} exceeds the maximum of ${issue.maximum}`;
  if (issue.code === 'too_small') return `${path} is below the minimum of ${issue.minimum}`;
  return `${path} fails with ${issue.code}`;
}

/** Names paths and limits only. Zod's own messages can quote the input, which must not be logged. */
export function describeSchemaError(error: z.ZodError): string {
  return error.issues.slice(0, MAX_DESCRIBED_ISSUE_COUNT).map(describeIssue).join('; ');
}
