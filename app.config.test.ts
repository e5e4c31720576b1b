import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import createAppConfig from './app.config';

const exampleVariables = parseEnv(readFileSync(`${__dirname}/.env.example`, 'utf8'));

function createConfigWith(overrides: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { ...exampleVariables, ...overrides });
  return createAppConfig({ config: {} });
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(exampleVariables))('names %s when it is missing', (name) => {
  expect(() => createConfigWith({ [name]: undefined })).toThrow(`${name} is not set`);
});

test.each(['https://links.example', 'https://links.example/', ' HTTPS://Links.Example '])(
  'normalizes the LINK_ORIGIN %j',
  (value) => {
    expect(createConfigWith({ LINK_ORIGIN: value }).extra.linkOrigin).toBe('https://links.example');
  },
);

test.each(['links.example', 'http://links.example', 'https://links.example/app'])(
  'rejects the LINK_ORIGIN %j',
  (value) => {
    expect(() => createConfigWith({ LINK_ORIGIN: value })).toThrow('must be an https origin');
  },
);
