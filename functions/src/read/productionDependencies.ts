import { defineSecret, defineString } from 'firebase-functions/params';
import { requireParameter } from '../platform/requireParameter';
import { builtInGenerator } from './builtIn/builtInGenerator';
import { createHttpGenerator } from './createHttpGenerator';
import type { ReadDependencies } from './createReadFunctions';

const generatorName = defineString('READ_GENERATOR', { default: 'builtIn' });
const endpointUrl = defineString('READ_ENDPOINT_URL', { default: '' });
const model = defineString('READ_MODEL', { default: '' });
const apiKey = defineSecret('READ_API_KEY');

export const readDependencies: ReadDependencies = {
  secrets: [apiKey],
  async getTextGenerator() {
    const name = requireParameter(generatorName);
    if (name === 'builtIn') return builtInGenerator;
    if (name !== 'http') throw new Error(`READ_GENERATOR must be builtIn or http, received ${name}.`);
    return createHttpGenerator({
      endpointUrl: requireParameter(endpointUrl),
      model: requireParameter(model),
      apiKey: requireParameter(apiKey),
    });
  },
};
