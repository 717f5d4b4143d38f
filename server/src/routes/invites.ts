import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createInviteRouter(_context: AppContext): Router {
  return Router();
}
