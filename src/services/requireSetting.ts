/** Returns `value`, or throws when it is missing. The caller reads it, as Expo inlines only a literal `process.env.NAME`. */
export function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The environment variable ${name} is missing. See .env.example.`);
  return value;
}
