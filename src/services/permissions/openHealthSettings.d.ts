export function openHealthSettings(): Promise<void>;
