import { RESOURCES } from './resources';

const NAMESPACES = Object.keys(RESOURCES.en) as (keyof typeof RESOURCES.en)[];

function listEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(tree: object) {
  return listEntries(tree)
    .map(([key]) => key)
    .sort();
}

/** Omits `count`, which a singular form can spell out. */
function listPlaceholders(tree: object) {
  const placeholders = listEntries(tree).flatMap(([key, text]) =>
    [...text.matchAll(/{{(?!count\b)(\w+)/g)].map(([, name]) => `${key}: ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

it.each(NAMESPACES)('has the same keys in English and Japanese for %s', (namespace) => {
  expect(listKeys(RESOURCES.ja[namespace])).toEqual(listKeys(RESOURCES.en[namespace]));
});

it.each(NAMESPACES)('has the same placeholders in English and Japanese for %s', (namespace) => {
  expect(listPlaceholders(RESOURCES.ja[namespace])).toEqual(listPlaceholders(RESOURCES.en[namespace]));
});
