import type { AuthDependencies } from './createAuthFunctions';

export const authDependencies: AuthDependencies = {};
