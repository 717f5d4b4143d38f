import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { stayOperations } from '../schemas/stays.js';
import { authorizeMember } from '../services/authorization.js';
import { markAvailable } from '../services/availability.js';
import { getStay, listStays } from '../services/stayQueries.js';
import { createStay, deleteStay, findRetriedStay, updateStay } from '../services/stays.js';
import { createOperationRouter } from './operationRouter.js';

export function createStayRouter(context: AppContext): Router {
  const { db } = context;
  return createOperationRouter(context, stayOperations, {
    listStays({ user, params, query }) {
      authorizeMember(context, user.id, params.id);
      return listStays(db, params.id, { startDate: query.from, endDate: query.to });
    },
    createStay({ user, body }) {
      const retriedStay = findRetriedStay(context, user.id, body);
      if (retriedStay) return retriedStay;
      const access = authorizeMember(context, user.id, body.propertyId, 'editStays');
      return createStay(context, access, body);
    },
    markAvailable({ user, body }) {
      const access = authorizeMember(context, user.id, body.propertyId, 'editStays');
      return markAvailable(context, access, body);
    },
    getStay({ user, params }) {
      const stay = getStay(db, params.id);
      authorizeMember(context, user.id, stay.propertyId);
      return stay;
    },
    updateStay({ user, params, body }) {
      const { propertyId } = getStay(db, params.id);
      const access = authorizeMember(context, user.id, propertyId, 'editStays');
      return updateStay(context, access, params.id, body);
    },
    deleteStay({ user, params, query }) {
      const { propertyId } = getStay(db, params.id);
      const access = authorizeMember(context, user.id, propertyId, 'editStays');
      deleteStay(context, access, params.id, query.version);
    },
  });
}
