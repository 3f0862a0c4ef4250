import { z } from 'zod';

export const problemSchema = z
  .object({
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    userMessage: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Problem' });

export type ProblemBody = z.infer<typeof problemSchema>;

/**
 * An error response. Throwing it rolls the transaction back. A money route returns it instead when
 * a failed record must commit.
 */
export class Problem extends Error {
  constructor(readonly body: ProblemBody) {
    super(body.detail);
  }
}

interface ProblemDetails {
  code: string;
  /** Technical English that names parameters and values. */
  detail: string;
  userMessage: string;
  /** Dotted path of the request field that the app shows `userMessage` beside. */
  field?: string;
}

export function createProblem(status: number, { field, ...details }: ProblemDetails): Problem {
  const fieldErrors = field ? { [field]: details.userMessage } : undefined;
  return new Problem({ status, ...details, fieldErrors });
}

/** 422: the input breaks a rule. */
export function createRefusal(details: ProblemDetails): Problem {
  return createProblem(422, details);
}

/** 409: the record's state does not allow the action. */
export function createConflict(details: ProblemDetails): Problem {
  return createProblem(409, details);
}

/** Returns `row`, or throws 404. Queries filter by `userId`, so another owner's record is a 404. */
export function requireFound<Row>(
  row: Row | null | undefined,
  recordName: string,
  id: string,
): Row {
  if (row) return row;
  throw createProblem(404, {
    code: 'not_found',
    detail: `${recordName} ${id} does not exist`,
    userMessage: `We couldn't find that ${recordName}.`,
  });
}
