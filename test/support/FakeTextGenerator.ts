import { getFirestore } from 'firebase-admin/firestore';
import type { ReadFacts } from '@/logic/read/readFacts';
import type { TextGenerator } from '@functions/read/textGenerator';

export const FIXED_READ_TEXT =
  'A fixed headline\nA fixed paragraph.\nAnother fixed paragraph.\nA fixed suggestion.';

export type FakeOutcome = 'text' | 'error';

export class FakeTextGenerator implements TextGenerator {
  readonly receivedFacts: ReadFacts[] = [];

  constructor(private readonly outcome: FakeOutcome = 'text') {}

  async generateText(facts: ReadFacts): Promise<string> {
    this.receivedFacts.push(facts);
    if (this.outcome === 'error') throw new Error("FakeTextGenerator's outcome is 'error'.");
    return FIXED_READ_TEXT;
  }
}

/** While this document exists, the dev functions give the account a fake with its `outcome`. */
export function getFakeOutcomeReference(uid: string) {
  return getFirestore().doc(`users/${uid}/fakes/textGenerator`);
}
