import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createAccountRouter(_context: AppContext): Router {
  return Router();
}
