export interface TokenStorage {
  /** Resolves to `null` when no token is stored, and rejects when the keychain is unreadable. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
