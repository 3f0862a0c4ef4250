import { definePublicRoute, defineRoute } from '@/http/route';
import { submitIdentity } from './identity';
import {
  codeRequestSchema,
  identityInputSchema,
  refreshSchema,
  serviceInfoSchema,
  sessionSchema,
  userSchema,
  verificationSchema,
} from './schemas';
import { endSession, refreshSession, startSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes';
import { getUserRow, serializeUser } from './users';

export const userRoutes = [
  definePublicRoute({
    operationId: 'getServiceInfo',
    method: 'get',
    path: '/service-info',
    response: serviceInfoSchema,
    handle: ({ dependencies: { config } }) => ({
      isDemo: config.isDemo,
      supportEmail: config.supportEmail,
    }),
  }),
  definePublicRoute({
    operationId: 'requestCode',
    method: 'post',
    path: '/auth/code',
    body: codeRequestSchema,
    handle: ({ dependencies, request, body }) =>
      sendSignInCode(dependencies, { email: body.email, ipAddress: request.ip ?? '' }),
  }),
  definePublicRoute({
    operationId: 'verifyCode',
    method: 'post',
    path: '/auth/verify',
    body: verificationSchema,
    response: sessionSchema,
    async handle({ dependencies, body }) {
      await consumeSignInCode(dependencies, body);
      return startSession(dependencies, body);
    },
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    body: refreshSchema,
    response: sessionSchema,
    handle: ({ dependencies, body }) => refreshSession(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'endSession',
    method: 'post',
    path: '/auth/sign-out',
    body: refreshSchema,
    handle: ({ dependencies, body }) => endSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    operationId: 'getMe',
    method: 'get',
    path: '/me',
    access: 'signed-in',
    response: userSchema,
    handle: async ({ dependencies, userId }) =>
      serializeUser(await getUserRow(dependencies.db, userId)),
  }),
  defineRoute({
    operationId: 'submitIdentity',
    method: 'post',
    path: '/me/identity',
    access: 'signed-in',
    body: identityInputSchema,
    response: userSchema,
    handle: ({ dependencies, userId, body }) => submitIdentity(dependencies, userId, body),
  }),
];
