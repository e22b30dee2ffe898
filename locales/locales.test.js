import { flattenObject, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import en from './en/index.js';
import { chooseLanguage } from './index.js';
import ja from './ja/index.js';

const withoutPlural = (key) => key.replace(/_(one|other)$/, '');
const placeholders = (text) => uniq(text.match(/{{\w+}}/g) ?? []).sort();

const outline = (table) =>
  Object.fromEntries(
    Object.entries(flattenObject(table)).map(([key, text]) => [
      withoutPlural(key),
      placeholders(text),
    ]),
  );

function namedInCode(folders, pattern) {
  const files = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
  );
  return files
    .filter((file) => /(?<!\.test)\.js$/.test(file) && !file.includes('node_modules'))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)].map(([, name]) => name));
}

const missing = (keys) => keys.filter((key) => !(key in outline(en)));

test('Japanese and English have the same lines with the same placeholders', () => {
  expect(outline(ja)).toEqual(outline(en));
});

test('every line that the code names exists', () => {
  const key = new RegExp(`(?<!name=)'((?:${Object.keys(en).join('|')})(?:\\.\\w+)+)'`, 'g');
  const keys = namedInCode(['components', 'hooks', 'navigation', 'screens', 'utils'], key);
  expect(keys).toContain('checkIn.action');
  expect(missing(keys)).toEqual([]);
});

test('every error that the app or the server raises has its text', () => {
  const codes = namedInCode(['functions', 'services'], /(?:AppError|refusal)\('([\w-]+)'/g);
  expect(codes).toEqual(expect.arrayContaining(['too-far', 'storage-full']));
  expect(missing(codes.map((code) => `errors.${code}`))).toEqual([]);
});

test('the first language on offer is chosen, or else English', () => {
  expect(chooseLanguage([undefined, 'fr', 'ja', 'en'])).toBe('ja');
  expect(chooseLanguage([undefined, 'fr'])).toBe('en');
});
