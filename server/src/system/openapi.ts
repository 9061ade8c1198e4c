import {API_PREFIX, splitRoute} from '@village/contract/api';
import type {Schema} from 'joi';

import type {DeclaredRoute} from '../http/route';

interface JsonSchema {
  properties?: Record<string, object>;
  required?: string[];
}

const jsonSchemaOf = (schema: Schema): JsonSchema =>
  schema['~standard'].jsonSchema.input({target: 'draft-2020-12'});

const ERROR = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: {type: 'string'},
    message: {type: 'string'},
    fields: {type: 'object', additionalProperties: {type: 'string'}},
  },
};

const UPLOAD = {
  type: 'object',
  required: ['file'],
  properties: {file: {type: 'string', format: 'binary'}},
};

function operationOf({
  name,
  summary,
  access,
  status,
  body,
  query,
  upload,
}: DeclaredRoute): object {
  const {properties = {}, required = []} = query ? jsonSchemaOf(query) : {};
  const content = upload
    ? {'multipart/form-data': {schema: UPLOAD}}
    : body && {'application/json': {schema: jsonSchemaOf(body)}};
  return {
    summary,
    'x-access': access,
    security: access === 'anyone' ? [{}, {bearer: []}] : [{bearer: []}],
    parameters: [
      ...[...name.matchAll(/:(\w+)/g)].map(([, key]) => ({
        name: key,
        in: 'path',
        required: true,
        schema: {type: 'string'},
      })),
      ...Object.entries(properties).map(([key, schema]) => ({
        name: key,
        in: 'query',
        required: required.includes(key),
        schema,
      })),
    ],
    requestBody: content && {required: true, content},
    responses: {
      '2XX': {
        description: `${status} with the result, or 204 when there is none`,
      },
      default: {
        description: 'A refusal or a failure',
        content: {
          'application/json': {schema: {$ref: '#/components/schemas/Error'}},
        },
      },
    },
  };
}

export function describeApi(routes: DeclaredRoute[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const {method, path} = splitRoute(route.name);
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] =
      operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Village Information', version: '1'},
    servers: [{url: API_PREFIX}],
    paths,
    components: {
      securitySchemes: {
        bearer: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
      },
      schemas: {Error: ERROR},
    },
  };
}
