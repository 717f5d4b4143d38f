import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createMemberRouter(_context: AppContext): Router {
  return Router();
}
