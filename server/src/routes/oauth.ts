import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createOAuthRouter(_context: AppContext): Router {
  return Router();
}
