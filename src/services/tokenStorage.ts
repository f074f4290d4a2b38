/** Holds the serialized session outside the app's other stored data. */
export interface TokenStorage {
  readTokens: () => string | null;
  writeTokens: (serializedTokens: string) => Promise<void>;
  deleteTokens: () => Promise<void>;
}
