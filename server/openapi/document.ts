import * as contract from '@plotside/contract';
import { z } from 'zod';
import manifest from '../package.json';

const SCHEMA_PREFIX = '#/components/schemas/';
const FILE_SCHEMA = { type: 'string', contentMediaType: 'application/octet-stream' };

const namedSchemas = {
  Error: contract.errorResponseSchema,
  User: contract.userSchema,
  Invite: contract.inviteSchema,
  Plot: contract.plotSchema,
  PlotDetails: contract.plotDetailsSchema,
  Message: contract.messageSchema,
  MessageAck: contract.messageAckSchema,
  SendMessageRequest: contract.sendMessageRequestSchema,
  Recommendation: contract.recommendationSchema,
  TreatmentItem: contract.treatmentItemSchema,
  PushData: contract.pushDataSchema,
};

const conversionOptions: Pick<z.core.ToJSONSchemaParams, 'io' | 'override'> = {
  io: 'input',
  override({ jsonSchema }) {
    // zod repeats each `format` as a long regular expression.
    if (jsonSchema.format) delete jsonSchema.pattern;
  },
};

function listParameters(location: 'path' | 'query', schema?: z.ZodType) {
  const { properties = {}, required = [] } = schema
    ? z.toJSONSchema(schema, conversionOptions)
    : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

/** Describes every route of the contract in OpenAPI 3.1. */
export function buildOpenApiDocument() {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(namedSchemas)) registry.add(schema, { id });

  function describeJson(schema: z.ZodType, fallbackId: string) {
    const id = registry.get(schema)?.id ?? fallbackId;
    if (!registry.has(schema)) registry.add(schema, { id });
    return { 'application/json': { schema: { $ref: SCHEMA_PREFIX + id } } };
  }

  function describeRequestBody(name: string, { body, fileTransfer }: contract.RouteDefinition) {
    if (fileTransfer === 'upload') {
      const schema = { type: 'object', properties: { file: FILE_SCHEMA }, required: ['file'] };
      return { required: true, content: { 'multipart/form-data': { schema } } };
    }
    return (
      body && {
        required: !body.safeParse(undefined).success,
        content: describeJson(body, `${name}Request`),
      }
    );
  }

  function describeSuccess(name: string, { response, fileTransfer }: contract.RouteDefinition) {
    if (fileTransfer === 'download') {
      const content = { '*/*': { schema: FILE_SCHEMA } };
      return {
        200: { description: 'The file', content },
        206: { description: 'The requested range', content },
      };
    }
    if (!response) return { 204: { description: 'Success' } };
    return { 200: { description: 'Success', content: describeJson(response, `${name}Response`) } };
  }

  const paths: Record<string, Record<string, unknown>> = {};
  for (const [operationId, route] of Object.entries<contract.RouteDefinition>(contract.apiRoutes)) {
    const name = operationId.charAt(0).toUpperCase() + operationId.slice(1);
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      security: route.isPublic && [],
      parameters: [
        ...listParameters('path', route.params),
        ...listParameters('query', route.query),
      ],
      requestBody: describeRequestBody(name, route),
      responses: {
        ...describeSuccess(name, route),
        default: { $ref: '#/components/responses/Error' },
      },
    };
  }

  const { schemas } = z.toJSONSchema(registry, {
    ...conversionOptions,
    uri: (id) => SCHEMA_PREFIX + id,
  });
  for (const schema of Object.values(schemas)) {
    delete schema.$id;
    delete schema.$schema;
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Plotside API', version: manifest.version },
    security: [{ bearerToken: [] }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A refusal or a failure',
          content: describeJson(namedSchemas.Error, 'Error'),
        },
      },
      schemas,
    },
  };
}
