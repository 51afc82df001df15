import { expect, it } from 'vitest';

import { extractLinkToken } from './link-token';

const TOKEN = '0f1e2d3c4b5a69788796a5b4c3d2e1f0';

it.each([
  ` ${TOKEN}\n`,
  TOKEN.toUpperCase(),
  `코드는 ${TOKEN}이야`,
  `${TOKEN.slice(0, 20)}\n${TOKEN.slice(20)}`,
  `${TOKEN.slice(0, 20)}\u200b${TOKEN.slice(20)}`,
  `duru://invite/${TOKEN}`,
  `(https://duru.example/s/${TOKEN}).`,
  `[민지] [오후 3:12] 같이 계획해요\nhttps://duru.example/invite/${TOKEN}?lang=ko`,
  `https://redirect.example/${'a'.repeat(32)}?url=https%3A%2F%2Fduru.example%2Finvite%2F${TOKEN}`,
])('finds the token in %j', text => {
  expect(extractLinkToken(text)).toBe(TOKEN);
});

it.each(['', 'hello', TOKEN.slice(1), `${TOKEN}0`])('finds no token in %j', text => {
  expect(extractLinkToken(text)).toBeUndefined();
});
