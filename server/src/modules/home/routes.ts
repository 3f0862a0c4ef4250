import { defineRoute } from '@/http/route';
import { getHome } from './home';
import { homeSchema } from './schemas';

export const homeRoutes = [
  defineRoute({
    operationId: 'getHome',
    method: 'get',
    path: '/home',
    response: homeSchema,
    handle: ({ dependencies, userId, timeZone }) => getHome(dependencies, { userId, timeZone }),
  }),
];
