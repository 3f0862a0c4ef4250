import { Router } from 'express';
import type { Dependencies } from '@/dependencies';

export function createStaffRouter(_dependencies: Dependencies): Router {
  return Router();
}
