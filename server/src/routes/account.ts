import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { accountOperations } from '../schemas/account.js';
import { deleteAccount, getAccountDeletionPreview, updateAccount } from '../services/account.js';
import { toUser } from '../services/users.js';
import { createOperationRouter } from './operationRouter.js';

export function createAccountRouter(context: AppContext): Router {
  const { db } = context;
  return createOperationRouter(context, accountOperations, {
    getAccount: ({ user }) => toUser(user),
    updateAccount: ({ user, body }) => toUser(updateAccount(db, user, body)),
    getAccountDeletionPreview: ({ user }) => getAccountDeletionPreview(db, user.id),
    deleteAccount: ({ user }) => deleteAccount(context, user),
  });
}
