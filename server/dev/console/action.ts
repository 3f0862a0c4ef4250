import type { z } from 'zod';
import { parseInput } from '@/http/validation';
import type { Sandbox } from '../sandbox';

/** A `POST` route of the dev console. The console's page builds a form from `body`. */
export interface ConsoleAction {
  path: string;
  title: string;
  body: z.ZodObject;
  run(sandbox: Sandbox, body: unknown): Promise<unknown>;
}

export function defineAction<Body extends z.ZodObject>(action: {
  path: string;
  title: string;
  body: Body;
  run(sandbox: Sandbox, body: z.output<Body>): Promise<unknown>;
}): ConsoleAction {
  return { ...action, run: (sandbox, body) => action.run(sandbox, parseInput(action.body, body)) };
}
