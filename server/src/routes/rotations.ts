import { Router } from 'express';
import type { AppContext } from '../context.js';

export function createRotationRouter(_context: AppContext): Router {
  return Router();
}
