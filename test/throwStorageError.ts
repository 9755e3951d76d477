/** A value for `onOperation` or `onStatement` that fails every call. */
export function throwStorageError(): never {
  throw new Error("disk I/O error");
}
