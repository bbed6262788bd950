import { API_ROUTES, buildRoutePath } from '../src';

test.each(Object.entries(API_ROUTES))('%s has a schema for each path parameter', (_, route) => {
  const pathNames = [...route.path.matchAll(/:(\w+)/g)].map(match => match[1]);

  expect(Object.keys(route.params?.entries ?? {})).toEqual(pathNames);
});

test('encodes a path parameter', () => {
  expect(buildRoutePath('/v1/alerts/:alertId', { alertId: '../a?b' })).toBe(
    '/v1/alerts/..%2Fa%3Fb',
  );
});

test('names a missing path parameter', () => {
  expect(() => buildRoutePath('/v1/alerts/:alertId')).toThrow('"alertId"');
});
