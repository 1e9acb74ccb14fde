import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SERVER_DIRECTORY } from '../../src/config/server-directory';
import type { InputLocation } from './endpoints';

export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: 'string' | 'number' | 'integer' | 'boolean' | 'array' | 'object';
  format?: string;
  nullable?: boolean;
  enum?: string[];
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

interface Operation {
  parameters: { name: string; in: InputLocation; required: boolean; schema: Schema }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
}

export interface InputField {
  location: InputLocation;
  /** Property names and list indexes. */
  path: string[];
  schema: Schema;
  isRequired: boolean;
}

export const COMMITTED_DOCUMENT = JSON.parse(
  readFileSync(join(SERVER_DIRECTORY, 'openapi.json'), 'utf8'),
) as OpenApiDocument;

/** Keyed by route, such as `GET /halls/{id}`. */
export function getOperations({ paths }: OpenApiDocument): Record<string, Operation> {
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

/** The parameters, and the body's fields at every depth. For a list, only index 0. */
export function getInputFields({ parameters, requestBody }: Operation): InputField[] {
  const parameterFields = parameters.map(({ name, in: location, required, schema }) => ({
    location,
    path: [name],
    schema: resolveSchema(schema),
    isRequired: required,
  }));
  const bodySchema = resolveSchema(requestBody?.content['application/json'].schema ?? {});
  return [...parameterFields, ...getNestedFields(bodySchema, [])];
}

function getNestedFields(parent: Schema, parentPath: string[]): InputField[] {
  const children = parent.items ? { 0: parent.items } : (parent.properties ?? {});
  return Object.entries(children).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    const schema = resolveSchema(child);
    const isRequired = parent.required?.includes(key) ?? false;
    return [{ location: 'body', path, schema, isRequired }, ...getNestedFields(schema, path)];
  });
}

function resolveSchema({ $ref, allOf, ...schema }: Schema): Schema {
  const base = $ref ? COMMITTED_DOCUMENT.components.schemas[$ref.split('/').at(-1)!] : allOf?.[0];
  return base ? { ...resolveSchema(base), ...schema } : schema;
}
