import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import strings from '../../locales/en.json';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

function listLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(join(SOURCE_DIRECTORY, name), 'utf8'))
    .flatMap((source) => [...source.matchAll(/translate\(\s*'([\w.]+)'/g)])
    .map(([, key]) => key);
}

function findString(key) {
  return key.split('.').reduce((group, name) => group?.[name], strings);
}

test('every literal translation key has a string', () => {
  const keys = listLiteralKeys();

  expect(keys).toContain('common.back');
  expect(keys.filter((key) => !findString(key))).toEqual([]);
});
