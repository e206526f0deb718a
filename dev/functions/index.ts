import { createFunctions } from '@functions/createFunctions';
import { authDependencies } from './authDependencies';
import { entitlementDependencies } from './entitlementDependencies';
import { readDependencies } from './readDependencies';
import { squadDependencies } from './squadDependencies';

module.exports = createFunctions({
  auth: authDependencies,
  entitlement: entitlementDependencies,
  read: readDependencies,
  squad: squadDependencies,
});
