import { parseArgs } from 'node:util';

import { INTERFACE_LANGUAGES } from '../../src/domain/languages';
import { COLOR_SCHEMES } from './captureState';

/** Parses a comma-separated list of `allowedValues`; `all` selects every one. */
function parseList<Value extends string>(list: string, allowedValues: readonly Value[]): Value[] {
  if (list === 'all') return [...allowedValues];
  return list.split(',').map((item) => {
    const value = allowedValues.find((allowedValue) => allowedValue === item);
    if (!value)
      throw new Error(`Unknown value "${item}"; expected all, ${allowedValues.join(', ')}`);
    return value;
  });
}

export function parseOptions(sceneNames: string[]) {
  const { values } = parseArgs({
    options: {
      scenes: { type: 'string', default: 'all' },
      languages: { type: 'string', default: 'en,ar' },
      sizes: { type: 'string', default: 'all' },
      schemes: { type: 'string', default: 'all' },
      url: { type: 'string' },
    },
  });
  return {
    sceneNames: parseList(values.scenes, sceneNames),
    languages: parseList(values.languages, INTERFACE_LANGUAGES),
    sizes: parseList(values.sizes, ['regular', 'small']),
    colorSchemes: parseList(values.schemes, COLOR_SCHEMES),
    url: values.url,
  };
}
