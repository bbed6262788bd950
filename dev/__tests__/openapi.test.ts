import { API_ROUTES } from '@headland/contract';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { buildOpenApiDocument } from '../openapi/buildDocument';

const text = buildOpenApiDocument();
const document = parse(text);

test('docs/openapi.yaml is what `npm run openapi` writes', () => {
  expect(readFileSync(path.join(__dirname, '../../docs/openapi.yaml'), 'utf8')).toBe(text);
});

test('has one operation for each route', () => {
  const operations = Object.values(document.paths).flatMap(Object.values);

  expect(operations.map(operation => operation.operationId).sort()).toEqual(
    Object.keys(API_ROUTES).sort(),
  );
});

test('defines every component that it refers to', () => {
  const references = [...text.matchAll(/\$ref: "#\/([^"]+)"/g)].map(match => match[1].split('/'));

  expect(references.length).toBeGreaterThan(0);
  references.forEach(reference => expect(document).toHaveProperty(reference));
});
