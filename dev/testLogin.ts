import type { ApiSchemas } from '@Types/account';

export const DEV_SERVER_PORT = 3000;
export const DEFAULT_TEST_EMAIL = 'tester@example.com';

/** Only the dev server accepts it. */
export function createTestCredential(email: string): ApiSchemas['SignInRequest'] {
  return { idToken: `dev:${email}`, nonceSecret: 'unused' };
}
