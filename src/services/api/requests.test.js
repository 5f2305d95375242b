import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {buildRequest} from './requests';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const CALL_PATTERN = /\bbuildRequest\(\s*(?:'(\w+)',\s*'([^']+)')?/g;

const listRequestCalls = () =>
  readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(file => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap(file => {
      const source = readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
      return [...source.matchAll(CALL_PATTERN)].map(([, method, template]) => ({
        file,
        method,
        template,
      }));
    });

test('every request that the app builds names, in literals, a route of the OpenAPI file', () => {
  const {paths} = JSON.parse(readFileSync(path.join(SOURCE_DIRECTORY, '../server/openapi.json')));
  const calls = listRequestCalls();

  const unknownCalls = calls.filter(
    ({method, template}) => !paths[template]?.[method.toLowerCase()],
  );

  expect(calls).not.toEqual([]);
  expect(unknownCalls).toEqual([]);
});

test('path parameters are escaped', () => {
  expect(buildRequest('GET', '/items/{item_id}', {params: {item_id: '../x'}}).path).toBe(
    '/items/..%2Fx',
  );
});
