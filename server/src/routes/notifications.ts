import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createNotificationRouter(_context: AppContext): Router {
  return Router();
}
