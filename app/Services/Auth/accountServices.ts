import type { ApiSchemas } from '@Types/account';
import type { CreateAxiosDefaults } from 'axios';

export type ApiConfig = Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;

export interface GoogleSignIn {
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<ApiSchemas['SignInRequest'] | null>;
}

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Null when nothing is stored. Rejects when the storage cannot be read at the moment. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state, possibly later, and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AccountServices {
  /** Null in a build without a server address. */
  apiConfig: ApiConfig | null;
  /** Null in a build without a server address or a client ID. */
  googleSignIn: GoogleSignIn | null;
  tokenStorage: TokenStorage;
  network: Network;
}
