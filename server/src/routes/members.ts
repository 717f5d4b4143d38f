import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { memberOperations } from '../schemas/members.js';
import { authorizeMember } from '../services/authorization.js';
import { listMembers } from '../services/memberQueries.js';
import { changeMemberRole, leaveProperty, removeMember } from '../services/members.js';
import { getMembership } from '../services/memberships.js';
import { createOperationRouter } from './operationRouter.js';

export function createMemberRouter(context: AppContext): Router {
  const { db } = context;
  return createOperationRouter(context, memberOperations, {
    listMembers({ user, params }) {
      authorizeMember(context, user.id, params.id);
      return listMembers(db, params.id);
    },
    updateMember({ user, params, body }) {
      const membership = getMembership(db, params.id);
      authorizeMember(context, user.id, membership.propertyId, 'manageMembers');
      return changeMemberRole(db, membership, body.role);
    },
    removeMember({ user, params, query }) {
      const membership = getMembership(db, params.id);
      if (membership.userId === user.id) {
        leaveProperty(db, membership);
      } else {
        authorizeMember(context, user.id, membership.propertyId, 'manageMembers');
        removeMember(db, membership, query);
      }
    },
  });
}
