import { z } from 'zod';

/** Returns `schema` with each `$ref` inlined, each `allOf` merged, and unknown properties forbidden. */
function flattenSchema(document, schema) {
  const flatten = (child) => flattenSchema(document, child);
  if (schema.$ref) return flatten(document.components.schemas[schema.$ref.split('/').at(-1)]);

  const { allOf = [], anyOf, items, properties = {}, default: _default, ...keywords } = schema;
  const parts = allOf.map(flatten);
  const ownProperties = Object.fromEntries(Object.entries(properties).map(([name, child]) => [name, flatten(child)]));
  const allProperties = Object.assign({}, ...parts.map((part) => part.properties), ownProperties);
  const isObject = Object.keys(allProperties).length > 0;
  return {
    ...Object.assign({}, ...parts, keywords),
    ...(anyOf && { anyOf: anyOf.map(flatten) }),
    ...(items && { items: flatten(items) }),
    ...(isObject && { type: 'object', properties: allProperties, additionalProperties: false }),
  };
}

/** Returns one message per way in which `value` violates `schema`, a schema of the OpenAPI `document`. */
export function findSchemaViolations(document, schema, value) {
  const { error } = z.fromJSONSchema(flattenSchema(document, schema)).safeParse(value);
  return error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];
}
