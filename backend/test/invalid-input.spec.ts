import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { ERROR_STATUSES } from '@duru/core/api/errors';
import { LIMITS } from '@duru/core/limits';
import { beforeAll, describe, expect, test } from 'vitest';

import { listContracts } from '../../dev/server/contracts';
import {
  createSampleContext,
  createSampleRequest,
  formatUrl,
} from '../../dev/server/sample-requests';
import { listMutatedBodies } from './support/schema-mutations';
import { setUpTestServer } from './support/test-server';

const MAX_MESSAGE_LENGTH = 2000;

const INVALID_VALUES = {
  'a wrong type': [[true]],
  'a NUL byte': 'a\0b',
  'a lone surrogate': 'a\ud800b',
  'a huge string': 'x'.repeat(30_000),
  'a huge number': 1e308,
};

const INVALID_BODIES = {
  'truncated JSON': '{"text": ',
  'invalid UTF-8': Buffer.from([0x22, 0xc3, 0x28, 0x22]),
  'UTF-16': Buffer.from('{"text":"파리"}', 'utf16le'),
  gzip: gzipSync('{}'),
  'deeply nested arrays': '['.repeat(20_000) + ']'.repeat(20_000),
  'deeply nested objects': `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  'a huge list': JSON.stringify({ edits: Array(10_000).fill(0) }),
  'too many values': JSON.stringify(Array(60).fill(Array(1000).fill(0))),
};

const INVALID_URL_VALUES = [
  '%00',
  '%ED%A0%80',
  '%E0%A4%A',
  '..%2F..%2Fa',
  '-1e999',
  'x'.repeat(5000),
];

const server = setUpTestServer();
const contracts = await listContracts();
let user, context;

beforeAll(async () => {
  user = await server.createUser();
  await user.buyPack('ai');
  context = await createSampleContext(user, await user.createTrip({ startDate: '2027-04-13' }));
});

/** Unlike `fetch`, it sends `path` and `body` exactly as they are. */
async function sendRawRequest(method, path, body = '', contentLength = Buffer.byteLength(body)) {
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': 'application/json',
    'content-length': contentLength,
  };
  const response = await new Promise((resolve, reject) => {
    createRequest(server.url, { method, path, headers }, resolve).on('error', reject).end(body);
  });
  const isPage = response.headers['content-type']?.includes('html');
  return { status: response.statusCode, isPage, text: await readText(response) };
}

function expectClientError({ status, isPage, text }, description) {
  const label = `${description.slice(0, 400)} answered ${status} ${text.slice(0, 200)}`;
  expect.soft(Math.floor(status / 100), label).toBe(4);
  if (status >= 400 && !isPage) {
    const { code, message } = JSON.parse(text);
    expect.soft(ERROR_STATUSES[code], label).toBe(status);
    expect.soft(message.length, label).toBeLessThan(MAX_MESSAGE_LENGTH);
  }
}

test.each(Object.entries(INVALID_VALUES))('every body field refuses %s', async (_name, value) => {
  for (const contract of contracts.filter(({ body }) => body)) {
    const sample = createSampleRequest(contract, context);
    for (const body of listMutatedBodies(contract.body, value, sample.body)) {
      const json = JSON.stringify(body);
      const response = await sendRawRequest(contract.method, formatUrl(contract, sample), json);
      expectClientError(response, `${contract.name} ${json}`);
    }
  }
});

describe('every call that may have a body', () => {
  const listCalls = () =>
    contracts
      .filter(({ method }) => method !== 'GET')
      .map(contract => [
        contract.method,
        formatUrl(contract, createSampleRequest(contract, context)),
      ]);

  test.each(Object.entries(INVALID_BODIES))('refuses %s', async (_name, body) => {
    for (const [method, url] of listCalls()) {
      expectClientError(await sendRawRequest(method, url, body), `${method} ${url}`);
    }
  });

  test('refuses an oversized body without waiting for it', async () => {
    for (const [method, url] of listCalls()) {
      const { text } = await sendRawRequest(method, url, '', LIMITS.requestBodyBytes + 1);
      expect(JSON.parse(text).code, `${method} ${url}`).toBe('too_large');
    }
  });
});

test('every path parameter refuses malformed values', async () => {
  for (const contract of contracts) {
    const sample = createSampleRequest(contract, context);
    for (const key of Object.keys(sample.params)) {
      for (const value of INVALID_URL_VALUES) {
        const url = formatUrl(contract, { ...sample, params: { ...sample.params, [key]: value } });
        const response = await sendRawRequest(contract.method, url, JSON.stringify(sample.body));
        expectClientError(response, `${contract.method} ${url}`);
      }
    }
  }
});

test('every query parameter refuses malformed values, except on share pages', async () => {
  for (const contract of contracts.filter(({ query }) => query)) {
    const sample = createSampleRequest(contract, context);
    for (const key of Object.keys(contract.query.shape)) {
      for (const value of [...INVALID_URL_VALUES, `1&${key}=2`]) {
        const url = formatUrl(contract, { ...sample, query: { ...sample.query, [key]: value } });
        const response = await sendRawRequest(contract.method, url);
        if (response.isPage) {
          expect(response.status, url).toBe(200);
        } else {
          expectClientError(response, url);
        }
      }
    }
  }
});

test.each(['/v1/unknown', '//', '/%', '/v1/../../package.json', `/${'x'.repeat(20_000)}`])(
  'a bad path is refused (%#)',
  async path => {
    expectClientError(await sendRawRequest('GET', path), path);
  },
);

test('an empty body with a JSON content type counts as no body', async () => {
  expect((await sendRawRequest('POST', '/v1/accounts')).status).toBe(201);
});

test.each(['/health', '/v1/unknown'])('%s has the security headers', async path => {
  const { headers } = await server.anonymous.get(path);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining('default-src'),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});
