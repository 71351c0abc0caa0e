import { z } from 'zod/v3';

// A captive portal or proxy can answer 200 with its own page, which must not count as success.
// These check the envelope only: the server has validated the rows.

const rowsSchema = z.array(z.unknown());

export const signInResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.string(), email: z.string() }),
});

export const refreshResponseSchema = z.object({ accessToken: z.string() });

export const syncResponseSchema = z.object({
  serverTime: z.string(),
  serverClockTime: z.string().datetime(),
  hasMore: z.boolean(),
  changes: z.record(z.string(), rowsSchema),
  rejectedRows: rowsSchema,
  purgedRows: rowsSchema,
});
