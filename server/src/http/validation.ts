import type { z } from 'zod';
import { Problem } from './problem';

/** Default field messages, in the user's words. A schema's own message takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'This is required.';
  if (issue.code === 'too_big') {
    const maximum = issue.maximum.toLocaleString('en-US');
    if (issue.origin === 'string') return `Use ${maximum} characters or fewer.`;
    return issue.origin === 'array' ? `The limit is ${maximum}.` : `Enter ${maximum} or less.`;
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return 'This is required.';
    if (issue.origin === 'array') return `Add at least ${issue.minimum}.`;
    return issue.inclusive
      ? `Enter ${issue.minimum} or more.`
      : `Enter more than ${issue.minimum}.`;
  }
  return "This isn't valid.";
}

const MAXIMUM_REPORTED_ISSUE_COUNT = 50;

/** Parses `input`, or throws a 422 that names each invalid field by its dotted path. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAXIMUM_REPORTED_ISSUE_COUNT)) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new Problem({
    status: 422,
    code: 'invalid_input',
    detail: `invalid fields: ${Object.keys(fieldErrors).join(', ')}`,
    userMessage: 'Some details need another look.',
    fieldErrors,
  });
}
