import { hashText } from '@/logic/math/hashText';
import { hashReadFacts, type Highlight, type HighlightKind, type ReadFacts } from '@/logic/read/readFacts';
import type { TextGenerator } from '../textGenerator';
import { contextPhrases } from './contextPhrases';
import { historyPhrases } from './historyPhrases';
import { inGamePhrases } from './inGamePhrases';
import type { Phrases, PhraseWriters } from './phrases';

const PHRASE_WRITERS: PhraseWriters<HighlightKind> = {
  ...historyPhrases,
  ...inGamePhrases,
  ...contextPhrases,
};

export function writePhrases<Kind extends HighlightKind>(highlight: Highlight<Kind>): Phrases {
  return PHRASE_WRITERS[highlight.kind](highlight);
}

/** Equal facts give equal text. The hash of the facts selects among the wordings, so they vary between games. */
export function composeReadText(facts: ReadFacts): string {
  const factsHash = hashReadFacts(facts);
  const phrases = facts.highlights.map(writePhrases);
  const wordingsByLine = [
    phrases[0].headlines,
    ...phrases.map(({ paragraphs }) => paragraphs),
    phrases[facts.suggestionIndex].suggestions,
  ];
  return wordingsByLine
    .map((wordings, lineIndex) => {
      // The low bits of FNV-1a are poorly mixed, so the hash is used as a fraction.
      const fraction = parseInt(hashText(`${lineIndex}/${factsHash}`), 36) / 2 ** 32;
      return wordings[Math.floor(fraction * wordings.length)];
    })
    .join('\n');
}

export const builtInGenerator: TextGenerator = { generateText: async (facts) => composeReadText(facts) };
