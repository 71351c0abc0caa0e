export interface Identity {
  provider: string;
  /** The provider's stable ID of the user. Unlike `email`, it never changes. */
  subject: string;
  email: string;
}

export interface IdTokenVerifier {
  /** Returns null for an invalid token, and rejects only when validity cannot be determined. */
  verifyIdToken(idToken: string, expectedNonce: string): Promise<Identity | null>;
}
