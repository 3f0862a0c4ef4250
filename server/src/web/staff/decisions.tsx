import type { Request, RequestHandler } from 'express';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { createMultilineTextField, idParamsSchema } from '@/http/fields';
import { Problem } from '@/http/problem';
import { parseInput } from '@/http/validation';
import { REASON_LENGTH } from '@/modules/staff/audit-log';
import { getStaffContext } from './context';
import { setNotice, type Notice } from './cookies';
import { PostForm } from './csrf';

const decisionBodySchema = z.object({ reason: createMultilineTextField(REASON_LENGTH).optional() });

interface Choice {
  label: string;
  /** Absolute path to post to, such as `/staff/protections/{id}/approve`. */
  action: string;
  variant?: 'primary' | 'secondary' | 'destructive';
  /** The browser then refuses an empty reason. The use case checks it with `requireReason`. */
  requiresReason?: boolean;
}

interface DecisionFormProps {
  /** Says when a reason is needed and who reads it. */
  hint: string;
  choices: Choice[];
}

/** One reason field, and one submit button for each choice. */
export function DecisionForm({ hint, choices }: DecisionFormProps): ReactElement {
  return (
    <PostForm className="decision">
      <label className="field">
        <span>
          Reason <span className="hint">{hint}</span>
        </span>
        <textarea name="reason" rows={1} maxLength={REASON_LENGTH} required />
      </label>
      <div className="decision-buttons">
        {choices.map(({ label, action, variant = 'primary', requiresReason }) => (
          <button
            key={action}
            className={`button ${variant}`}
            formAction={action}
            formNoValidate={!requiresReason}
          >
            {label}
          </button>
        ))}
      </div>
    </PostForm>
  );
}

export interface DecisionInput {
  /** The route's `:id` parameter. */
  id: string;
  staffUserId: string;
  /** Null when the field was left empty. */
  reason: string | null;
}

/** Prefers the message of an invalid field, which is more specific than the problem's own. */
export function getProblemMessage({ body }: Problem): string {
  return Object.values(body.fieldErrors ?? {})[0] ?? body.userMessage;
}

/**
 * Handles the post of a `DecisionForm` on a route with an `:id` parameter. `decide` returns the
 * confirmation to show, or throws a `Problem`, whose message is shown instead. Both redirect to
 * `getReturnPath`, by default the section's first page.
 */
export function createDecisionHandler(
  decide: (input: DecisionInput) => Promise<string>,
  getReturnPath = (request: Request): string => request.baseUrl,
): RequestHandler {
  return async (request, response) => {
    const { dependencies, staffUser } = getStaffContext(response);
    const { id } = parseInput(idParamsSchema, request.params);
    let notice: Notice;
    try {
      const { reason } = parseInput(decisionBodySchema, request.body);
      const text = await decide({ id, staffUserId: staffUser.id, reason: reason || null });
      notice = { tone: 'success', text };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      notice = { tone: 'error', text: getProblemMessage(error) };
    }
    setNotice(response, dependencies.config, notice);
    response.redirect(303, getReturnPath(request));
  };
}
