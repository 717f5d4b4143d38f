import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createImportRouter(_context: AppContext): Router {
  return Router();
}
