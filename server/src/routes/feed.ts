import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createFeedRouter(_context: AppContext): Router {
  return Router();
}
