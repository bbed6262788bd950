import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from './buildDocument';

writeFileSync('docs/openapi.yaml', buildOpenApiDocument());
