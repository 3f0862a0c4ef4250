import { idParamsSchema } from '@/http/fields';
import { createPageSchema } from '@/http/pagination';
import { defineFileRoute, defineRoute } from '@/http/route';
import { readUpload } from '@/http/upload';
import { getDispute, listDisputes } from './disputes';
import {
  addEvidence,
  EVIDENCE_UPLOAD_RULES,
  readEvidence,
  removeEvidence,
  saveStatement,
} from './evidence';
import { respondToDispute } from './responses';
import {
  disputeQuerySchema,
  disputeSchema,
  disputeSummarySchema,
  evidenceParamsSchema,
  statementInputSchema,
} from './schemas';

export const disputeRoutes = [
  defineRoute({
    operationId: 'listDisputes',
    method: 'get',
    path: '/disputes',
    query: disputeQuerySchema,
    response: createPageSchema(disputeSummarySchema),
    handle: ({ dependencies: { db, clock }, userId, query }) =>
      listDisputes(db, { userId, now: clock.now(), ...query }),
  }),
  defineRoute({
    operationId: 'getDispute',
    method: 'get',
    path: '/disputes/:id',
    params: idParamsSchema,
    response: disputeSchema,
    handle: ({ dependencies: { db, clock }, userId, params }) =>
      getDispute(db, { userId, id: params.id, now: clock.now() }),
  }),
  defineRoute({
    operationId: 'saveDisputeStatement',
    method: 'put',
    path: '/disputes/:id/statement',
    params: idParamsSchema,
    body: statementInputSchema,
    response: disputeSchema,
    handle: ({ dependencies, userId, params, body }) =>
      saveStatement(dependencies, { userId, ...params, ...body }),
  }),
  defineRoute({
    operationId: 'uploadEvidence',
    method: 'post',
    path: '/disputes/:id/evidence',
    status: 201,
    params: idParamsSchema,
    hasUpload: true,
    response: disputeSchema,
    async handle({ dependencies, request, userId, params }) {
      const upload = await readUpload(request, EVIDENCE_UPLOAD_RULES);
      return addEvidence(dependencies, { userId, ...params, upload });
    },
  }),
  defineFileRoute({
    operationId: 'downloadEvidence',
    method: 'get',
    path: '/disputes/:id/evidence/:fileId',
    params: evidenceParamsSchema,
    fileContentType: 'application/octet-stream',
    handle: ({ dependencies, userId, params }) => readEvidence(dependencies, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'removeEvidence',
    method: 'delete',
    path: '/disputes/:id/evidence/:fileId',
    params: evidenceParamsSchema,
    response: disputeSchema,
    handle: ({ dependencies, userId, params }) =>
      removeEvidence(dependencies, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'submitDisputeEvidence',
    method: 'post',
    path: '/disputes/:id/submit',
    params: idParamsSchema,
    response: disputeSchema,
    handle: ({ dependencies, userId, params }) =>
      respondToDispute(dependencies, { userId, ...params, response: 'evidence' }),
  }),
  defineRoute({
    operationId: 'acceptDispute',
    method: 'post',
    path: '/disputes/:id/accept',
    params: idParamsSchema,
    response: disputeSchema,
    handle: ({ dependencies, userId, params }) =>
      respondToDispute(dependencies, { userId, ...params, response: 'accepted' }),
  }),
];
