import type { ReadFacts } from '@/logic/read/readFacts';

export interface TextGenerator {
  /** Resolves to lines of plain text: a headline, one paragraph for each highlight, and a suggestion. */
  generateText(facts: ReadFacts): Promise<string>;
}
