import { createHash } from 'node:crypto';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { GoogleIdTokenVerifier } from '../src/auth/googleIdTokenVerifier.js';
import { signInResponseSchema } from '../src/auth/schemas.js';
import { postSignIn } from './support/apiClient.js';
import { expectProblem } from './support/assertions.js';
import { listenDuringTest } from './support/loopback.js';
import { startTestServer, useTestDatabase } from './support/testServer.js';

const CLIENT_ID = 'taproot.apps.googleusercontent.com';
const NONCE_SECRET = 'nonce-secret';
const NONCE = createHash('sha256').update(NONCE_SECRET).digest('hex');
const NOW_SECONDS = Math.floor(Date.now() / 1000);
const VALID_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: CLIENT_ID,
  sub: '1001',
  email: 'user@example.com',
  nonce: NONCE,
  exp: NOW_SECONDS + 3600,
};

const databaseUrl = useTestDatabase();
const trustedKeys = await generateKeyPair('RS256');
const untrustedKeys = await generateKeyPair('RS256');
const jwks = { keys: [{ ...(await exportJWK(trustedKeys.publicKey)), kid: 'key-1' }] };

function signIdToken(claims: JWTPayload = {}, key = trustedKeys.privateKey, kid = 'key-1') {
  return new SignJWT({ ...VALID_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(key);
}

async function postIdToken(idToken: string, { nonceSecret = NONCE_SECRET, jwksStatus = 200 } = {}) {
  const jwksPort = await listenDuringTest(
    createServer((_request, response) => response.writeHead(jwksStatus).end(JSON.stringify(jwks))),
  );
  const jwksUrl = new URL(`http://127.0.0.1:${jwksPort}`);
  const idTokenVerifier = new GoogleIdTokenVerifier(CLIENT_ID, jwksUrl);
  const { baseUrl } = await startTestServer(databaseUrl, { idTokenVerifier });
  return postSignIn(baseUrl, idToken, nonceSecret);
}

async function signInUser(claims: JWTPayload) {
  const response = await postIdToken(await signIdToken(claims));
  return signInResponseSchema.parse(response.body).user;
}

describe('POST /auth/google', () => {
  it.each(['https://accounts.google.com', 'accounts.google.com'])(
    'accepts a valid token from issuer %s',
    async (iss) => {
      expect((await signInUser({ iss })).email).toBe('user@example.com');
    },
  );

  it.each<[string, () => Promise<string> | string]>([
    ['a wrong audience', () => signIdToken({ aud: 'another-client' })],
    ['a wrong issuer', () => signIdToken({ iss: 'https://accounts.example.com' })],
    ['a wrong signature', () => signIdToken({}, untrustedKeys.privateKey)],
    ['an unknown key ID', () => signIdToken({}, untrustedKeys.privateKey, 'key-2')],
    ['no signature', () => new UnsecuredJWT(VALID_CLAIMS).encode()],
    ['a wrong nonce', () => signIdToken({ nonce: 'another-nonce' })],
    ['no nonce', () => signIdToken({ nonce: undefined })],
    ['a past expiry', () => signIdToken({ exp: NOW_SECONDS - 1 })],
    ['no expiry', () => signIdToken({ exp: undefined })],
    ['the test login format', () => 'dev:user@example.com'],
  ])('rejects a token with %s', async (_name, createIdToken) => {
    expectProblem(await postIdToken(await createIdToken()), 401, 'invalid_id_token');
  });

  it("rejects the token's own nonce as nonceSecret", async () => {
    const response = await postIdToken(await signIdToken(), { nonceSecret: NONCE });
    expectProblem(response, 401, 'invalid_id_token');
  });

  it('responds with 503 when the key set cannot be fetched', async () => {
    const response = await postIdToken(await signIdToken(), { jwksStatus: 500 });
    expectProblem(response, 503, 'service_unavailable');
  });

  it('keeps the account when its email changes', async () => {
    const { id } = await signInUser({ sub: '2001', email: 'old@example.com' });
    const user = await signInUser({ sub: '2001', email: 'new@example.com' });
    expect(user).toEqual({ id, email: 'new@example.com' });
  });

  it('separates two subjects that share an email', async () => {
    const firstUser = await signInUser({ sub: '3001' });
    expect((await signInUser({ sub: '3002' })).id).not.toBe(firstUser.id);
  });
});

describe('POST /auth/google/callback', () => {
  it.each([
    [{ id_token: 'a.b.c', state: 's1' }, 'id_token=a.b.c&state=s1'],
    [{ error: 'access_denied', state: 's1' }, 'state=s1&error=access_denied'],
    [{ state: 's1', redirect_uri: 'https://example.com' }, 'state=s1'],
    [{ state: 'a\r\nb&error=c' }, 'state=a%0D%0Ab%26error%3Dc'],
  ])('relays %j to the fixed app URL', async (fields, expectedQuery) => {
    const { baseUrl } = await startTestServer(databaseUrl);
    const response = await supertest(baseUrl)
      .post('/auth/google/callback')
      .type('form')
      .send(fields);
    expect(response.status).toBe(303);
    expect(response.get('Location')).toBe(`taproot://auth?${expectedQuery}`);
  });
});
