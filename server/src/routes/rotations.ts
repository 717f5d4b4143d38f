import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { rotationOperations } from '../schemas/rotations.js';
import { authorizeMember } from '../services/authorization.js';
import { commitRotation, previewRotation } from '../services/rotations.js';
import { createOperationRouter } from './operationRouter.js';

export function createRotationRouter(context: AppContext): Router {
  return createOperationRouter(context, rotationOperations, {
    previewRotation({ user, body }) {
      const access = authorizeMember(context, user.id, body.propertyId, 'editStays');
      return { weeks: previewRotation(context, access, body) };
    },

    commitRotation({ user, body }) {
      const access = authorizeMember(context, user.id, body.propertyId, 'editStays');
      return { weeks: commitRotation(context, access, body) };
    },
  });
}
