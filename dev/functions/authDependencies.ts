import type { AuthDependencies } from '@functions/auth/createAuthFunctions';

export const authDependencies: AuthDependencies = {};
