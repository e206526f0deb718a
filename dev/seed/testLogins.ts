export const NEW_PLAYER_EMAIL = 'new@turfprint.test';
export const PRO_PLAYER_EMAIL = 'a@turfprint.test';
export const FREE_PLAYER_EMAIL = 'b@turfprint.test';

export const TEST_LOGINS = [
  { email: NEW_PLAYER_EMAIL, description: 'a new account' },
  { email: PRO_PLAYER_EMAIL, description: 'Pro, with months of games and a squad' },
  { email: FREE_PLAYER_EMAIL, description: 'a squad mate without Pro' },
];
