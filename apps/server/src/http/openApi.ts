import { can, roleLabels, type Role } from '@treile/domain';
import type { SchemaFieldDescription, SchemaObjectDescription } from 'yup';
import { groupBy } from '../services/records';
import { open, type Route } from './endpoint';

const LIMIT_NAMES: Record<string, [least: string, most: string]> = {
  string: ['minLength', 'maxLength'],
  number: ['minimum', 'maximum'],
  array: ['minItems', 'maxItems'],
};

const isRequired = (schema: SchemaFieldDescription): boolean => 'optional' in schema && !schema.optional;

function jsonSchema(schema: SchemaFieldDescription): object {
  if (!('tests' in schema) || schema.type === 'mixed') return {};
  const { tests, nullable, oneOf, meta } = schema;
  const type = tests.some(({ name }) => name === 'integer') ? 'integer' : schema.type;
  const bounds = ['min', 'max'].map((end) => tests.find(({ name }) => name === end)?.params?.[end]);
  const inner = 'fields' in schema ? Object.entries(schema.fields) : undefined;
  const [items] = 'innerType' in schema ? [schema.innerType].flat() : [];
  return {
    type: nullable ? [type, 'null'] : type,
    format: meta?.format,
    enum: oneOf.length > 0 ? [...oneOf, ...(nullable ? [null] : [])] : undefined,
    ...Object.fromEntries(LIMIT_NAMES[schema.type]?.map((name, end) => [name, bounds[end]]) ?? []),
    items: items && jsonSchema(items),
    properties: inner && Object.fromEntries(inner.map(([name, each]) => [name, jsonSchema(each)])),
    required: inner?.filter(([, each]) => isRequired(each)).map(([name]) => name),
  };
}

function bodyOf({ multipart }: Route, described: SchemaObjectDescription): object {
  const schema = jsonSchema(described);
  const file = { required: ['file'], properties: { file: { contentMediaType: 'application/octet-stream' } } };
  return {
    content: multipart
      ? { 'multipart/form-data': { schema: { allOf: [schema, file] } } }
      : { 'application/json': { schema } },
  };
}

function operationOf(route: Route): object {
  const { method, path, permission, status = 200 } = route;
  // With options, `describe` also resolves lazy schemas.
  const described = route.schema?.describe({});
  const roles = Object.keys(roleLabels).filter((role) => permission === 'public' || can(role as Role, permission));
  const inQuery = Object.entries((method === 'get' && described?.fields) || {});
  return {
    tags: [path.split('/')[1]],
    description: permission === 'public' ? 'Public.' : `Roles: ${roles.join(', ')}.`,
    security: permission === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...(path.includes(':id')
        ? [{ in: 'path', name: 'id', required: true, schema: { type: 'string', format: 'uuid' } }]
        : []),
      ...inQuery.map(([name, each]) => ({ in: 'query', name, required: isRequired(each), schema: jsonSchema(each) })),
      ...(route.headers ?? []).map((name) => ({ in: 'header', name, schema: { type: 'string' } })),
    ],
    requestBody: described && method !== 'get' ? bodyOf(route, described) : undefined,
    responses: { [status]: { description: 'Success.' }, default: { $ref: '#/components/responses/problem' } },
  };
}

const problemSchema = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

export function openApiRoute(routes: Route[]): Route {
  const pathItem = ([path, own]: [string, Route[]]): [string, object] => [
    path.replace(':id', '{id}'),
    Object.fromEntries(own.map((route) => [route.method, operationOf(route)])),
  ];
  return open({
    method: 'get',
    path: '/openapi.json',
    run: async ({ publicUrl }) => ({
      openapi: '3.1.0',
      info: { title: 'Treile', version: '1' },
      servers: [{ url: `${publicUrl}/api` }],
      paths: Object.fromEntries([...groupBy(routes, ({ path }) => path)].map(pathItem)),
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
        responses: {
          problem: { description: 'A refusal.', content: { 'application/json': { schema: problemSchema } } },
        },
      },
    }),
  });
}
