import { z } from 'zod';

export const signInRequestSchema = z
  .object({
    idToken: z.string().min(1),
    nonceSecret: z
      .string()
      .min(1)
      .meta({ description: "The ID token's nonce must be the hex SHA-256 of this value." }),
  })
  .meta({ id: 'SignInRequest' });

export const userSchema = z.object({ id: z.uuid(), email: z.string() }).meta({ id: 'User' });

export const signInResponseSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'SignInResponse' });

export const googleCallbackSchema = z
  .object({
    id_token: z.string().optional(),
    state: z.string().optional(),
    error: z.string().optional(),
  })
  .meta({ id: 'GoogleCallback' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: z.string() })
  .meta({ id: 'RefreshTokenRequest' });

export const refreshResponseSchema = z
  .object({ accessToken: z.string() })
  .meta({ id: 'RefreshResponse' });

export type User = z.infer<typeof userSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type RefreshResponse = z.infer<typeof refreshResponseSchema>;
