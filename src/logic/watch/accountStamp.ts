const ACCOUNT_STAMP_PATTERN = /"accountId"\s*:\s*"([^"]+)"/;

/** Returns the uid with which the watch stamped a file. It does not parse, so it also works on a damaged file. */
export function findAccountStamp(fileText: string): string | null {
  return ACCOUNT_STAMP_PATTERN.exec(fileText)?.[1] ?? null;
}
