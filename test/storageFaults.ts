import type { KeyStore } from "@/domain/ports/KeyStore";
import type { TestEnvironment } from "@/test/createTestEnvironment";

/** A value for `onOperation` or `onStatement` that fails every call. */
export function throwStorageError(): never {
  throw new Error("disk I/O error");
}

/** Makes every later call of `failingMethod` on the secure store reject. */
export function failKeyStoreMethod(
  { keyStore }: TestEnvironment,
  failingMethod: keyof KeyStore,
): void {
  keyStore.onOperation = (method) => {
    if (method === failingMethod) throwStorageError();
  };
}

/** Makes every later SQL statement that contains `fragment` reject. */
export function failSqlStatements(
  { sqlDriver }: TestEnvironment,
  fragment: string,
): void {
  sqlDriver.onStatement = (sql) => {
    if (sql.includes(fragment)) throwStorageError();
  };
}
