import { builtInGenerator } from '@functions/read/builtIn/builtInGenerator';
import type { ReadDependencies } from '@functions/read/createReadFunctions';
import { FakeTextGenerator, getFakeOutcomeReference } from '@test/support/FakeTextGenerator';

export const readDependencies: ReadDependencies = {
  secrets: [],
  async getTextGenerator(uid) {
    const fakeSettings = await getFakeOutcomeReference(uid).get();
    return fakeSettings.exists ? new FakeTextGenerator(fakeSettings.get('outcome')) : builtInGenerator;
  },
};
