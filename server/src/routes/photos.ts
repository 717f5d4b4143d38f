import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createPhotoRouter(_context: AppContext): Router {
  return Router();
}
