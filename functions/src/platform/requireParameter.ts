/** Returns the value of a Firebase param or secret, which is an empty string or 0 when it is not set. */
export function requireParameter<Value extends string | number>(parameter: {
  name: string;
  value(): Value;
}): Value {
  const value = parameter.value();
  if (!value) throw new Error(`${parameter.name} is not set. See functions/.env.example.`);
  return value;
}
