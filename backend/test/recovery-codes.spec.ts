import { RECOVERY_CODE } from '@duru/core/api/recovery';
import { describe, expect, test } from 'vitest';

import { createEmail, setUpRecoveryServer } from './support/recovery';
import { setUpTestServer } from './support/test-server';

const { server, mailCatcher, requestCode, verifyEmail } = await setUpRecoveryServer();

const INVALID_CODE = { status: 400, body: { code: 'invalid_code' } };

const sendCode = body => server.anonymous.post('/v1/recovery/codes', body);
const redeemCode = (email, code) => server.anonymous.post('/v1/recovery/tokens', { email, code });
const createWrongCode = code => code.replace(/\d/, digit => String((Number(digit) + 1) % 10));
const repeatInParallel = (count, run) => Promise.all(Array.from({ length: count }, run));

function advanceClock(minuteCount) {
  server.now = new Date(server.now.getTime() + minuteCount * 60_000);
}

test('a code gives a new phone a token for the protected account', async () => {
  const email = createEmail();
  const user = await server.createUser();
  await verifyEmail(user, email);

  const { token } = (await redeemCode(email, await requestCode(email))).body;

  const { body } = await server.anonymous.get('/v1/me', { authorization: `Bearer ${token}` });
  expect(body.account).toMatchObject({ id: user.accountId, email });
});

test('a code for an unknown address starts a protected account', async () => {
  const email = createEmail();

  const { body } = await redeemCode(email, await requestCode(email));

  expect(body).toMatchObject({ outcome: 'protected', account: { email } });
});

test('known and unknown addresses get the same answers and the same mail', async () => {
  const knownEmail = createEmail();
  await verifyEmail(await server.createUser(), knownEmail);
  const probeAddress = async email => {
    const sending = await sendCode({ email });
    const code = mailCatcher.findLatestCode(email);
    const guess = await redeemCode(email, createWrongCode(code));
    const mailText = mailCatcher.mails[0].text.replace(code, '');
    return [sending.status, sending.body, guess.status, guess.body, mailText];
  };

  expect(await probeAddress(knownEmail)).toEqual(await probeAddress(createEmail()));
});

test.each([
  ['en', /^Your Duru code: \d{8}$/],
  ['ko', /^두루 인증번호: \d{8}$/],
])('the mail is written in %s', async (language, expectedSubject) => {
  await sendCode({ email: createEmail(), language });

  expect(mailCatcher.mails[0].subject).toMatch(expectedSubject);
});

test('of simultaneous uses of a code, one succeeds', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const responses = await repeatInParallel(3, () => redeemCode(email, code));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 400, 400]);
});

test('a code expires', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  advanceClock(RECOVERY_CODE.validityMin);

  expect(await redeemCode(email, code)).toMatchObject(INVALID_CODE);
});

test('a new code replaces the previous one', async () => {
  const email = createEmail();
  const previousCode = await requestCode(email);
  await requestCode(email);

  expect(await redeemCode(email, previousCode)).toMatchObject(INVALID_CODE);
});

test('a code works only for its own address', async () => {
  const email = createEmail();
  await requestCode(email);

  expect(await redeemCode(email, await requestCode(createEmail()))).toMatchObject(INVALID_CODE);
});

test.each([
  [RECOVERY_CODE.attemptLimit - 1, 201],
  [RECOVERY_CODE.attemptLimit, 400],
])('after %i wrong guesses the right code answers %i', async (guessCount, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(email);

  await repeatInParallel(guessCount, () => redeemCode(email, createWrongCode(code)));

  expect((await redeemCode(email, code)).status).toBe(expectedStatus);
});

test('an address at its send limit gets no code for an hour', async () => {
  const email = createEmail();
  await repeatInParallel(RECOVERY_CODE.sendLimit, () => sendCode({ email }));

  advanceClock(59);
  expect(await sendCode({ email })).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  advanceClock(1);
  expect((await sendCode({ email })).status).toBe(204);
});

test.each([
  ['spaces and a hyphen', code => ` ${code.slice(0, 4)} - ${code.slice(4)}\n`],
  ['the subject line', code => `두루 인증번호: ${code}`],
  ['full-width digits', code => code.replace(/\d/g, digit => '０１２３４５６７８９'[digit])],
])('a code pasted with %s is accepted', async (_description, formatCode) => {
  const email = createEmail();

  expect((await redeemCode(email, formatCode(await requestCode(email)))).status).toBe(201);
});

test('case and surrounding spaces do not make another address', async () => {
  const email = createEmail();

  const { body } = await redeemCode(` ${email.toUpperCase()} `, await requestCode(email));

  expect(body.account.email).toBe(email);
});

test('only hashes of the address and the code are stored', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const rows = await server.database.query(
    `SELECT code_hash = sha256(convert_to($2, 'UTF8')) AS "isHash" FROM recovery_codes
     WHERE email_hash = sha256(convert_to($1, 'UTF8'))`,
    [email, `${email} ${code}`],
  );

  expect(rows).toEqual([{ isHash: true }]);
});

test.each([
  '',
  'traveller',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  7,
])('the address %j answers 400', async email => {
  expect((await sendCode({ email })).status).toBe(400);
});

describe.each([
  ['is not set', {}, /SMTP_URL/],
  ['fails', { mailer: { sendMail: () => Promise.reject(new Error('refused')) } }, /mail server/],
])('when the mail server %s', (_description, dependencies, expectedMessage) => {
  const serverWithoutMail = setUpTestServer({ dependencies, environment: { LOG_LEVEL: 'silent' } });

  test('asking for a code answers 503 with the reason', async () => {
    const response = await serverWithoutMail.anonymous.post('/v1/recovery/codes', {
      email: createEmail(),
    });

    expect(response).toMatchObject({
      status: 503,
      body: { message: expect.stringMatching(expectedMessage) },
    });
  });
});
