import { idParamsSchema } from '@/http/fields';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { requestEin } from './ein';
import {
  createFormation,
  discardFormation,
  getFormationRow,
  listFormations,
  serializeFormation,
  updateFormation,
} from './formations';
import { checkNameAvailability, listFeeEstimates } from './lookups';
import {
  feeEstimateSchema,
  formationInputSchema,
  formationSchema,
  formationSummarySchema,
  nameAvailabilitySchema,
  nameQuerySchema,
} from './schemas';
import { submitFormation } from './submission';

export const formationRoutes = [
  defineRoute({
    operationId: 'listFormationFees',
    method: 'get',
    path: '/formation-fees',
    response: createPageSchema(feeEstimateSchema),
    handle: async ({ dependencies }) => ({
      items: await listFeeEstimates(dependencies),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'checkFormationName',
    method: 'get',
    path: '/formation-name-availability',
    query: nameQuerySchema,
    response: nameAvailabilitySchema,
    handle: async ({ dependencies, query }) => ({
      isAvailable: await checkNameAvailability(dependencies, query),
    }),
  }),
  defineRoute({
    operationId: 'listFormations',
    method: 'get',
    path: '/formations',
    query: pageQuerySchema,
    response: createPageSchema(formationSummarySchema),
    handle: ({ dependencies, userId, query }) =>
      listFormations(dependencies.db, { userId, ...query }),
  }),
  defineRoute({
    operationId: 'createFormation',
    method: 'post',
    path: '/formations',
    status: 201,
    body: formationInputSchema,
    response: formationSchema,
    handle: ({ dependencies, userId, body }) => createFormation(dependencies, userId, body),
  }),
  defineRoute({
    operationId: 'getFormation',
    method: 'get',
    path: '/formations/:id',
    params: idParamsSchema,
    response: formationSchema,
    handle: async ({ dependencies, userId, params }) =>
      serializeFormation(await getFormationRow(dependencies.db, { userId, ...params })),
  }),
  defineRoute({
    operationId: 'updateFormation',
    method: 'patch',
    path: '/formations/:id',
    params: idParamsSchema,
    body: formationInputSchema,
    response: formationSchema,
    handle: ({ dependencies, userId, params, body }) =>
      updateFormation(dependencies, { userId, ...params }, body),
  }),
  defineRoute({
    operationId: 'discardFormation',
    method: 'delete',
    path: '/formations/:id',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      discardFormation(dependencies, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'submitFormation',
    method: 'post',
    path: '/formations/:id/submit',
    params: idParamsSchema,
    response: formationSchema,
    handle: ({ dependencies, userId, params }) =>
      submitFormation(dependencies, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'requestEin',
    method: 'post',
    path: '/formations/:id/ein',
    params: idParamsSchema,
    response: formationSchema,
    handle: ({ dependencies, userId, params }) => requestEin(dependencies, { userId, ...params }),
  }),
];
