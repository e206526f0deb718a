export function getSeedPlayerEmail(letter: string): string {
  return `${letter.toLowerCase()}@turfprint.test`;
}

export const TEST_LOGINS = [
  { email: 'new@turfprint.test', description: 'a new account' },
  { email: getSeedPlayerEmail('A'), description: 'Pro, with months of games and a squad' },
  { email: getSeedPlayerEmail('B'), description: 'a squad mate without Pro' },
];
