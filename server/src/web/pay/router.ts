import { Router } from 'express';
import type { Dependencies } from '@/dependencies';

export function createPayRouter(_dependencies: Dependencies): Router {
  return Router();
}
