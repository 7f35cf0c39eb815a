import { API_PREFIX, type Endpoint } from "@monitor/core/api/endpoint";
import { Problem } from "@monitor/core/api/problem";
import { toJsonSchema } from "@valibot/to-json-schema";
import type * as v from "valibot";
import { version } from "../version.ts";

const PATH_PARAM = /:(\w+)/g;

export function openApiDocument(endpoints: Endpoint[]) {
  const byPath = Map.groupBy(endpoints, ({ path }) => path.replace(PATH_PARAM, "{$1}"));
  return {
    openapi: "3.1.0",
    info: { title: "Domain SSL Monitor", version },
    servers: [{ url: API_PREFIX }],
    security: [{ bearer: [] }],
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      schemas: { Problem: schemaOf(Problem) },
    },
    paths: Object.fromEntries(
      [...byPath].map(([path, methods]) => [
        path,
        Object.fromEntries(methods.map((it) => [it.method.toLowerCase(), operationOf(it)])),
      ]),
    ),
  };
}

function operationOf(endpoint: Endpoint) {
  const { path, summary, query, body, response, status } = endpoint;
  const querySchema = query && schemaOf(query);
  return {
    summary,
    tags: [path.split("/")[1]],
    security: endpoint.public && [],
    parameters: [
      ...[...path.matchAll(PATH_PARAM)].map(([, name]) => ({
        name,
        in: "path",
        required: true,
        schema: { type: "string", format: "uuid" },
      })),
      ...Object.entries(querySchema?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: "query",
        required: querySchema?.required?.includes(name),
        schema,
      })),
    ],
    requestBody: body && { required: true, content: jsonOf(body) },
    responses: {
      [status ?? (response ? 200 : 204)]: {
        description: "Success",
        content: response && jsonOf(response),
      },
      default: {
        description: "A problem",
        content: {
          "application/problem+json": { schema: { $ref: "#/components/schemas/Problem" } },
        },
      },
    },
  };
}

const jsonOf = (schema: v.GenericSchema) => ({ "application/json": { schema: schemaOf(schema) } });

function schemaOf(schema: v.GenericSchema) {
  // JSON Schema cannot state transformations, so those are left out.
  const options = { target: "draft-2020-12", typeMode: "input", errorMode: "ignore" } as const;
  const { $schema: _, ...described } = toJsonSchema(schema, options);
  return described;
}
