import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from './http/openapi';
import { API_ROUTES } from './modules/registry';

const document = buildOpenApiDocument(API_ROUTES);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
