import { initializeApp } from 'firebase-admin/app';
import { createAccountFunctions } from './account/createAccountFunctions';
import { type AuthDependencies, createAuthFunctions } from './auth/createAuthFunctions';
import {
  createEntitlementFunctions,
  type EntitlementDependencies,
} from './entitlement/createEntitlementFunctions';
import { createReadFunctions, type ReadDependencies } from './read/createReadFunctions';
import { createSessionFunctions } from './sessions/createSessionFunctions';
import { createSquadFunctions, type SquadDependencies } from './squad/createSquadFunctions';

export interface Dependencies {
  auth: AuthDependencies;
  entitlement: EntitlementDependencies;
  read: ReadDependencies;
  squad: SquadDependencies;
}

export function createFunctions(dependencies: Dependencies) {
  initializeApp();
  return {
    ...createAuthFunctions(dependencies.auth),
    ...createSessionFunctions(),
    ...createAccountFunctions(),
    ...createEntitlementFunctions(dependencies.entitlement),
    ...createReadFunctions(dependencies.read),
    ...createSquadFunctions(dependencies.squad),
  };
}
