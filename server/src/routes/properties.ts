import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { propertyOperations, type Property } from '../schemas/properties.js';
import { authorizeMember } from '../services/authorization.js';
import { updateHouseInfo } from '../services/houseInfo.js';
import { dismissNotice } from '../services/memberships.js';
import { createProperty, deleteProperty, updatePropertySettings } from '../services/properties.js';
import { getProperty, listProperties } from '../services/propertyQueries.js';
import { createOperationRouter } from './operationRouter.js';

export function createPropertyRouter(context: AppContext): Router {
  function getPropertyAsMember(userId: string, propertyId: string): Property {
    return getProperty(context, authorizeMember(context, userId, propertyId));
  }

  return createOperationRouter(context, propertyOperations, {
    listProperties: ({ user }) => listProperties(context.db, user.id),
    getProperty: ({ user, params }) => getPropertyAsMember(user.id, params.id),
    createProperty({ user, body }) {
      createProperty(context, user.id, body);
      return getPropertyAsMember(user.id, body.id);
    },
    updateHouseInfo({ user, params, body }) {
      authorizeMember(context, user.id, params.id, 'editHouseInfo');
      updateHouseInfo(context, params.id, body);
      return getPropertyAsMember(user.id, params.id);
    },
    updatePropertySettings({ user, params, body }) {
      authorizeMember(context, user.id, params.id, 'manageSettings');
      updatePropertySettings(context, params.id, body);
      return getPropertyAsMember(user.id, params.id);
    },
    deleteProperty({ user, params, query }) {
      authorizeMember(context, user.id, params.id, 'deleteProperty');
      deleteProperty(context, params.id, query.confirmName);
    },
    dismissNotice({ user, params }) {
      const { membershipId } = authorizeMember(context, user.id, params.id);
      dismissNotice(context.db, membershipId, params.notice);
    },
  });
}
