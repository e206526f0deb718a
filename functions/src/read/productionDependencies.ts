import type { ReadDependencies } from './createReadFunctions';

export const readDependencies: ReadDependencies = {};
