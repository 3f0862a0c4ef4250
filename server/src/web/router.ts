import compression from 'compression';
import { Router } from 'express';
import type { Dependencies } from '@/dependencies';
import { createAssetRouter } from './assets';
import { createLegalRouter } from './legal/router';
import { createPayRouter } from './pay/router';
import { createStaffRouter } from './staff/router';

export function createWebRouter(dependencies: Dependencies): Router {
  return Router()
    .use(['/assets', '/pay', '/legal'], compression())
    .use(createAssetRouter())
    .use('/pay', createPayRouter(dependencies))
    .use('/legal', createLegalRouter(dependencies))
    .use('/staff', createStaffRouter(dependencies));
}
