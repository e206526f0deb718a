import type { EntitlementDependencies } from '@functions/entitlement/createEntitlementFunctions';

export const entitlementDependencies: EntitlementDependencies = {};
