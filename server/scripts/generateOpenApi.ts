import { writeFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { accountOperations } from '../src/schemas/account.js';
import { authOperations } from '../src/schemas/auth.js';
import { errorResponseSchema } from '../src/schemas/errors.js';
import { feedOperations } from '../src/schemas/feed.js';
import { importOperations } from '../src/schemas/imports.js';
import { inviteOperations } from '../src/schemas/invites.js';
import { memberOperations } from '../src/schemas/members.js';
import { notificationOperations } from '../src/schemas/notifications.js';
import { oauthOperations } from '../src/schemas/oauth.js';
import type { Operation } from '../src/schemas/operation.js';
import { photoOperations } from '../src/schemas/photos.js';
import { propertyOperations } from '../src/schemas/properties.js';
import { rotationOperations } from '../src/schemas/rotations.js';
import { stayOperations } from '../src/schemas/stays.js';
import { systemOperations } from '../src/schemas/system.js';

const operationsByTag: Record<string, Record<string, Operation>> = {
  system: systemOperations,
  auth: authOperations,
  oauth: oauthOperations,
  account: accountOperations,
  properties: propertyOperations,
  stays: stayOperations,
  members: memberOperations,
  invites: inviteOperations,
  photos: photoOperations,
  feed: feedOperations,
  imports: importOperations,
  rotations: rotationOperations,
  notifications: notificationOperations,
};

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestContent({
  body,
  upload,
  isFormEncoded,
}: Operation): ZodOpenApiContentObject | undefined {
  if (!body) return undefined;
  if (upload) return { 'multipart/form-data': { schema: body.extend({ file: binarySchema }) } };
  if (isFormEncoded) return { 'application/x-www-form-urlencoded': { schema: body } };
  return { 'application/json': { schema: body } };
}

function describeResponseContent({ response }: Operation): ZodOpenApiContentObject | undefined {
  const { schema, contentType } = response;
  if (schema) return { 'application/json': { schema } };
  if (!contentType) return undefined;
  return { [contentType]: { schema: contentType.startsWith('text/') ? z.string() : binarySchema } };
}

function describeOperation(operation: Operation): ZodOpenApiOperationObject {
  const { status } = operation.response;
  const requestContent = describeRequestContent(operation);
  return {
    summary: operation.summary,
    security: operation.isPublic ? [] : [{ sessionToken: [] }],
    requestParams: {
      ...(operation.params && { path: operation.params }),
      ...(operation.query && { query: operation.query }),
    },
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [status]: { description: STATUS_CODES[status], content: describeResponseContent(operation) },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

function describePaths(): ZodOpenApiPathsObject {
  const paths: ZodOpenApiPathsObject = {};
  for (const [tag, operations] of Object.entries(operationsByTag)) {
    for (const [operationId, operation] of Object.entries(operations)) {
      const path = operation.path.replaceAll(/:(\w+)/g, '{$1}');
      paths[path] = {
        ...paths[path],
        [operation.method]: { operationId, tags: [tag], ...describeOperation(operation) },
      };
    }
  }
  return paths;
}

const document = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Kabino API', version: '1.0.0' },
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    paths: describePaths(),
  },
  {
    // Zod repeats each standard format as a long regular expression, which adds no information.
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  },
);

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
