import type { KeyStore } from "@/domain/ports/KeyStore";
import type { TestEnvironment } from "@/test/createTestEnvironment";

/** Makes every later call of `failingMethod` on the secure store reject. */
export function failKeyStoreMethod(
  { keyStore }: TestEnvironment,
  failingMethod: keyof KeyStore,
): void {
  keyStore.onOperation = (method) => {
    if (method === failingMethod) throw new Error(`${method} failed`);
  };
}

/** Makes every later SQL statement that contains `fragment` reject. */
export function failSqlStatements(
  { sqlDriver }: TestEnvironment,
  fragment: string,
): void {
  sqlDriver.onStatement = (sql) => {
    if (sql.includes(fragment)) throw new Error("database or disk is full");
  };
}
