import type { EntitlementDependencies } from './createEntitlementFunctions';

export const entitlementDependencies: EntitlementDependencies = {};
