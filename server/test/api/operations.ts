import document from '../../openapi.json';

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

export function sendRequest(api, operation, { path, query, body }) {
  const url = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(path[name]),
  );
  if (operation.requestBody?.content['multipart/form-data']) {
    return api[operation.method](url).attach('file', Buffer.from('%PDF-1.4\n'), 'contract.pdf');
  }
  return api[operation.method](url, body).query(query);
}

function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  const variant = (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0];
  return variant ? resolveSchema(variant) : { ...schema, type: [schema.type].flat()[0] };
}

function listBodyFields(schema, value, keys) {
  const { properties = {}, items } = resolveSchema(schema);
  const children = items ? [[0, items]] : Object.entries(properties);
  return children.flatMap(([key, childSchema]) => [
    { location: 'body', keys: [...keys, key], schema: resolveSchema(childSchema) },
    ...(value[key] ? listBodyFields(childSchema, value[key], [...keys, key]) : []),
  ]);
}

/** Lists an operation's path, query and body fields, with the nested ones that `request` has. */
export function listFields(operation, request) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const parameters = (operation.parameters ?? [])
    .filter((parameter) => parameter.in !== 'header')
    .map((parameter) => ({
      location: parameter.in,
      keys: [parameter.name],
      schema: resolveSchema(parameter.schema),
    }));
  return [...parameters, ...(bodySchema ? listBodyFields(bodySchema, request.body, []) : [])];
}

export function readField(request, { location, keys }) {
  return keys.reduce((value, key) => value[key], request[location]);
}

export function replaceField(request, { location, keys }, value) {
  const copy = structuredClone(request);
  readField(copy, { location, keys: keys.slice(0, -1) })[keys.at(-1)] = value;
  return copy;
}
