/** Returns the value of a Firebase param or secret, which is an empty string when it is not set. */
export function requireParameter(parameter: { name: string; value(): string }): string {
  const value = parameter.value();
  if (value === '') throw new Error(`${parameter.name} is not set. See functions/.env.example.`);
  return value;
}
