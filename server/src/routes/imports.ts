import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { parseCalendar, type CalendarEvent } from '../lib/ical/parseCalendar.js';
import { importOperations } from '../schemas/imports.js';
import { authorizeMember, type PropertyAccess } from '../services/authorization.js';
import { commitImport, previewImport } from '../services/imports.js';
import { createOperationRouter } from './operationRouter.js';

export function createImportRouter(context: AppContext): Router {
  return createOperationRouter(context, importOperations, {
    async previewImport({ user, body, file }) {
      const { access, events } = await authorizeAndParse(context, user.id, body.propertyId, file);
      return previewImport(context, access, events);
    },

    async commitImport({ user, body, file }) {
      const { access, events } = await authorizeAndParse(context, user.id, body.propertyId, file);
      return commitImport(context, access, events);
    },
  });
}

async function authorizeAndParse(
  context: AppContext,
  userId: string,
  propertyId: string,
  file: Buffer,
): Promise<{ access: PropertyAccess; events: CalendarEvent[] }> {
  const authorizeImport = (): PropertyAccess =>
    authorizeMember(context, userId, propertyId, 'importStays');
  const { timezone, bookingWindowEndDate } = authorizeImport();
  const events = await parseCalendar(file, { timezone, windowEndDate: bookingWindowEndDate });
  // Other requests run while the file is parsed, and one of them may have revoked the permission.
  return { access: authorizeImport(), events };
}
