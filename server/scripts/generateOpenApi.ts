import { writeFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorResponseSchema } from '../src/schemas/errors.js';
import type { Operation } from '../src/schemas/operation.js';
import { operationsByTag } from './operationsByTag.js';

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
