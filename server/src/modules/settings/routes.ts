import { LOGO_CONTENT_TYPES, MAXIMUM_LOGO_BYTES } from '@shared/logo';
import { idParamsSchema } from '@/http/fields';
import { createPageSchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { readUpload } from '@/http/upload';
import { userSchema } from '@/modules/users/schemas';
import { deleteOwner } from './deletion';
import { getDeletionChecklist } from './deletion-checklist';
import { listDevices, revokeDevice } from './devices';
import { getLogo, removeLogo, saveLogo, updateProfile } from './profile';
import { deletionChecklistSchema, deviceSchema, logoSchema, profileChangesSchema } from './schemas';

export const settingsRoutes = [
  defineRoute({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/me',
    access: 'signed-in',
    body: profileChangesSchema,
    response: userSchema,
    handle: ({ dependencies, userId, body }) => updateProfile(dependencies.db, userId, body),
  }),
  defineRoute({
    operationId: 'getLogo',
    method: 'get',
    path: '/me/logo',
    access: 'signed-in',
    response: logoSchema,
    handle: ({ dependencies, userId }) => getLogo(dependencies.db, { userId }),
  }),
  defineRoute({
    operationId: 'uploadLogo',
    method: 'put',
    path: '/me/logo',
    access: 'signed-in',
    hasUpload: true,
    response: logoSchema,
    async handle({ dependencies, userId, request }) {
      const rules = { maximumBytes: MAXIMUM_LOGO_BYTES, contentTypes: LOGO_CONTENT_TYPES };
      return saveLogo(dependencies, userId, await readUpload(request, rules));
    },
  }),
  defineRoute({
    operationId: 'removeLogo',
    method: 'delete',
    path: '/me/logo',
    access: 'signed-in',
    handle: ({ dependencies, userId }) => removeLogo(dependencies.db, { userId }),
  }),
  defineRoute({
    operationId: 'listDevices',
    method: 'get',
    path: '/devices',
    access: 'signed-in',
    response: createPageSchema(deviceSchema),
    handle: async ({ dependencies, userId, sessionId }) => ({
      items: await listDevices(dependencies.db, { userId, sessionId }),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'revokeDevice',
    method: 'delete',
    path: '/devices/:id',
    access: 'signed-in',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      revokeDevice(dependencies.db, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'getDeletionChecklist',
    method: 'get',
    path: '/me/deletion-checklist',
    access: 'signed-in',
    response: deletionChecklistSchema,
    handle: ({ dependencies: { db }, userId }) => getDeletionChecklist({ db, userId }),
  }),
  defineRoute({
    operationId: 'deleteMe',
    method: 'delete',
    path: '/me',
    access: 'signed-in',
    handle: ({ dependencies, userId }) => deleteOwner(dependencies, userId),
  }),
];
