import { authDependencies } from './auth/productionDependencies';
import { createFunctions } from './createFunctions';
import { entitlementDependencies } from './entitlement/productionDependencies';
import { readDependencies } from './read/productionDependencies';
import { squadDependencies } from './squad/productionDependencies';

module.exports = createFunctions({
  auth: authDependencies,
  entitlement: entitlementDependencies,
  read: readDependencies,
  squad: squadDependencies,
});
