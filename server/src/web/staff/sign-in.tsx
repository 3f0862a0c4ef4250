import { Router, type Response } from 'express';
import type { ComponentProps, ReactElement } from 'react';
import { z } from 'zod';
import type { Config } from '@/config';
import type { Dependencies } from '@/dependencies';
import { Problem } from '@/http/problem';
import { parseInput } from '@/http/validation';
import { createSessionToken, endStaffSession, startStaffSession } from '@/modules/staff/sessions';
import { codeRequestSchema, verificationSchema } from '@/modules/users/schemas';
import { sendSignInCode } from '@/modules/users/sign-in-codes';
import { getCookieOptions, readCookie, SESSION_COOKIE } from './cookies';
import { createCsrfToken, PostForm } from './csrf';
import { getProblemMessage } from './decisions';
import { sendPublicPage } from './public-page';

/** The typed address, kept as it is so that a refused form can show it again. */
const typedEmailSchema = z.object({ email: z.string().catch('') });

interface FormState {
  email: string;
  problem?: Problem;
}

type InputFieldProps = ComponentProps<'input'> & { label: string; problem?: Problem };

function InputField({ label, problem, ...inputProps }: InputFieldProps): ReactElement {
  return (
    <div className="field">
      <label htmlFor="input">{label}</label>
      <input
        {...inputProps}
        id="input"
        required
        autoFocus
        aria-invalid={problem && true}
        aria-describedby={problem && 'input-error'}
      />
      {problem && (
        <p id="input-error" role="alert" className="field-error">
          {getProblemMessage(problem)}
        </p>
      )}
    </div>
  );
}

/** A visitor gets a cookie that names no session, so that the sign-in forms have a CSRF token. */
function issueCsrfToken(response: Response, config: Config): string {
  const token = readCookie(response.req, SESSION_COOKIE) || createSessionToken();
  response.cookie(SESSION_COOKIE, token, getCookieOptions(config));
  return createCsrfToken(config, token);
}

function sendEmailForm(response: Response, config: Config, { email, problem }: FormState): void {
  sendPublicPage(response, config, {
    title: 'Sign in',
    description: "Enter your work email and we'll send you a six-digit code.",
    status: problem?.body.status,
    csrfToken: issueCsrfToken(response, config),
    content: (
      <PostForm action="/staff/sign-in" className="stack">
        <InputField
          label="Work email"
          name="email"
          type="email"
          autoComplete="email"
          defaultValue={email}
          problem={problem}
        />
        <button className="button">Send code</button>
      </PostForm>
    ),
  });
}

function sendCodeForm(response: Response, config: Config, { email, problem }: FormState): void {
  sendPublicPage(response, config, {
    title: 'Check your email',
    description: `We sent a six-digit code to ${email}.`,
    status: problem?.body.status,
    csrfToken: issueCsrfToken(response, config),
    content: (
      <PostForm action="/staff/sign-in/code" className="stack">
        <input type="hidden" name="email" value={email} />
        <InputField
          label="Code"
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          problem={problem}
        />
        <button className="button">Sign in</button>
        <button className="button secondary" formAction="/staff/sign-in" formNoValidate>
          Send a new code
        </button>
        <a className="standalone-link" href="/staff/sign-in">
          Use another email
        </a>
      </PostForm>
    ),
  });
}

export function createSignInRouter(dependencies: Dependencies): Router {
  const { config } = dependencies;
  return Router()
    .get('/sign-in', (_request, response) => sendEmailForm(response, config, { email: '' }))
    .post('/sign-in', async (request, response) => {
      try {
        const { email } = parseInput(codeRequestSchema, request.body);
        await sendSignInCode(dependencies, { email, ipAddress: request.ip ?? '' });
        sendCodeForm(response, config, { email });
      } catch (problem) {
        if (!(problem instanceof Problem)) throw problem;
        sendEmailForm(response, config, { ...typedEmailSchema.parse(request.body), problem });
      }
    })
    .post('/sign-in/code', async (request, response) => {
      try {
        const verification = parseInput(verificationSchema, request.body);
        const token = await startStaffSession(dependencies, verification);
        response.cookie(SESSION_COOKIE, token, getCookieOptions(config)).redirect(303, '/staff');
      } catch (problem) {
        if (!(problem instanceof Problem)) throw problem;
        sendCodeForm(response, config, { ...typedEmailSchema.parse(request.body), problem });
      }
    })
    .post('/sign-out', async (request, response) => {
      await endStaffSession(dependencies, readCookie(request, SESSION_COOKIE) ?? '');
      response.clearCookie(SESSION_COOKIE, getCookieOptions(config));
      response.redirect(303, '/staff/sign-in');
    });
}
