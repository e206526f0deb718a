import type { HighlightFields, HighlightKind } from '@/logic/read/readFacts';

/** Interchangeable wordings of one highlight. A suggestion holds no number, as none is among the facts. */
export interface Phrases {
  headlines: string[];
  paragraphs: string[];
  suggestions: string[];
}

export type PhraseWriters<Kinds extends HighlightKind> = {
  [Kind in Kinds]: (fields: HighlightFields[Kind]) => Phrases;
};
