/** Every secret is listed here, so that signing out can wipe them all. */
export const SECRET_KEYS = ['sessionToken', 'portalCredentials'] as const;

type SecretKey = (typeof SECRET_KEYS)[number];

export interface SecretStore {
  /** False in a browser, where portal credentials must never be kept. */
  isSecure: boolean;
  read(key: SecretKey): Promise<string | null>;
  write(key: SecretKey, value: string): Promise<void>;
  remove(key: SecretKey): Promise<void>;
}
