import type { ReadDependencies } from '@functions/read/createReadFunctions';

export const readDependencies: ReadDependencies = {};
