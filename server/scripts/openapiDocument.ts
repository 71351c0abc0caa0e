import type { z } from 'zod';
import { createDocument, type ZodOpenApiPathsObject } from 'zod-openapi';
import {
  googleCallbackSchema,
  refreshResponseSchema,
  refreshTokenRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '../src/auth/schemas.js';
import { healthResponseSchema } from '../src/health/schemas.js';
import { PROBLEM_CONTENT_TYPE, problemSchema } from '../src/http/problem.js';
import { PHOTO_CONTENT_TYPE, photoParamsSchema } from '../src/photos/schemas.js';
import { syncRequestSchema, syncResponseSchema } from '../src/sync/schemas.js';

function describeRequest(schema: z.ZodType, contentType = 'application/json') {
  return { required: true, content: { [contentType]: { schema } } };
}

function describeResponse(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

const problemResponse = {
  description: 'The request failed.',
  content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
};
const photoContent = {
  [PHOTO_CONTENT_TYPE]: { schema: { type: 'string', format: 'binary' } },
} as const;
const security = [{ accessToken: [] }];

const paths: ZodOpenApiPathsObject = {
  '/auth/google': {
    post: {
      operationId: 'signInWithGoogle',
      summary: 'Exchange a Google ID token for tokens, creating the account if needed',
      requestBody: describeRequest(signInRequestSchema),
      responses: {
        200: describeResponse('Signed in.', signInResponseSchema),
        default: problemResponse,
      },
    },
  },
  '/auth/google/callback': {
    post: {
      operationId: 'relayGoogleCallback',
      summary: "Relay Google's form post to the app",
      requestBody: describeRequest(googleCallbackSchema, 'application/x-www-form-urlencoded'),
      responses: {
        303: { description: 'Redirect to `taproot://auth` with the fields as query parameters.' },
        default: problemResponse,
      },
    },
  },
  '/auth/refresh': {
    post: {
      operationId: 'refreshAccessToken',
      summary: 'Issue a new access token',
      requestBody: describeRequest(refreshTokenRequestSchema),
      responses: {
        200: describeResponse('The refresh token is valid.', refreshResponseSchema),
        default: problemResponse,
      },
    },
  },
  '/auth/logout': {
    post: {
      operationId: 'revokeRefreshToken',
      summary: 'Revoke a refresh token',
      requestBody: describeRequest(refreshTokenRequestSchema),
      responses: { 204: { description: 'Revoked, or unknown.' }, default: problemResponse },
    },
  },
  '/sync': {
    post: {
      operationId: 'syncChanges',
      summary: 'Push at most 500 rows and pull one page of changes',
      security,
      requestBody: describeRequest(syncRequestSchema),
      responses: {
        200: describeResponse('Valid rows are merged.', syncResponseSchema),
        default: problemResponse,
      },
    },
  },
  '/photos/{key}': {
    put: {
      operationId: 'uploadPhoto',
      summary: 'Store a JPEG of at most 2 MB',
      security,
      requestParams: { path: photoParamsSchema },
      requestBody: { required: true, content: photoContent },
      responses: { 204: { description: 'Stored.' }, default: problemResponse },
    },
    get: {
      operationId: 'downloadPhoto',
      summary: 'Read a photo',
      security,
      requestParams: { path: photoParamsSchema },
      responses: {
        200: { description: 'The photo.', content: photoContent },
        default: problemResponse,
      },
    },
  },
  '/account': {
    delete: {
      operationId: 'deleteAccount',
      summary: 'Delete the account with all of its data',
      security,
      responses: { 204: { description: 'Deleted, now or earlier.' }, default: problemResponse },
    },
  },
  '/health': {
    get: {
      operationId: 'checkHealth',
      summary: 'Check that the database answers',
      responses: {
        200: describeResponse('The database answers.', healthResponseSchema),
        default: problemResponse,
      },
    },
  },
};

export const openapiDocument = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Taproot API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  },
  {
    // Clients ignore unknown response fields, so one component serves requests and responses.
    override: ({ jsonSchema }) => {
      delete jsonSchema.additionalProperties;
    },
  },
);
