import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { inviteOperations } from '../schemas/invites.js';
import { authorizeMember } from '../services/authorization.js';
import { acceptPendingInvites, redeemInvite } from '../services/inviteAcceptance.js';
import { getInviteRow, getInviteSummary, listInvites } from '../services/inviteQueries.js';
import { cancelInvite, createInvite, resendInvite } from '../services/invites.js';
import { findInviteByToken, isInviteRedeemable } from '../services/inviteTokens.js';
import { renderExpiredInvitePage, renderInvitePage } from '../templates/invitePage.js';
import { negotiateLocale } from './negotiateLocale.js';
import { createOperationRouter } from './operationRouter.js';

export function createInviteRouter(context: AppContext): Router {
  const { db, clock } = context;
  return createOperationRouter(context, inviteOperations, {
    listInvites({ user, query }) {
      authorizeMember(context, user.id, query.propertyId, 'manageMembers');
      return listInvites(db, query.propertyId);
    },
    createInvite({ user, body }) {
      authorizeMember(context, user.id, body.propertyId, 'manageMembers');
      return createInvite(context, user, body);
    },
    resendInvite({ user, params }) {
      const invite = getInviteRow(db, params.id);
      authorizeMember(context, user.id, invite.propertyId, 'manageMembers');
      return resendInvite(context, user, invite);
    },
    cancelInvite({ user, params }) {
      const invite = getInviteRow(db, params.id);
      authorizeMember(context, user.id, invite.propertyId, 'manageMembers');
      cancelInvite(db, invite);
    },
    acceptPendingInvites({ user }) {
      return { propertyIds: acceptPendingInvites(context, user) };
    },
    redeemInvite({ user, body }) {
      return { propertyId: redeemInvite(context, user, body.token) };
    },
    getInvitePage({ params: { token }, request, response }) {
      const locale = negotiateLocale(request);
      const invite = findInviteByToken(db, token);
      if (invite && isInviteRedeemable(invite, clock.now())) {
        return renderInvitePage(locale, getInviteSummary(db, invite.id, token));
      }
      response.status(404);
      return renderExpiredInvitePage(locale);
    },
  });
}
