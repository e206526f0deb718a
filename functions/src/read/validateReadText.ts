import type { ReadFacts } from '@/logic/read/readFacts';

const LINE_COUNT_RANGE = { min: 4, max: 5 };
const MAX_HEADLINE_LENGTH = 80;
const MAX_LINE_LENGTH = 400;

const MARKDOWN_PATTERN = /^\s*(?:#+|[-*•]|\d[.)])\s+|\*+/g;
const NUMBER_PATTERN = /\d+(?:,\d{3})*(?:\.\d+)?/g;
/** "One" and "two" are left out, because they are part of ordinary phrases such as "the two halves". */
const NUMBER_WORD_PATTERN =
  /\b(?:three|four|five|six|seven|eight|nine|ten|eleven|twelve|dozen|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand)\b/i;
const MEDICAL_PATTERN =
  /\b(?:injur|diagnos|symptom|disease|illness|medic|doctor|physio|cardiac|arrhythmi|dehydrat|overtrain|hamstring|blood pressure|heart (?:attack|condition|health|problem))/i;

function findNumbers(text: string): number[] {
  return (text.match(NUMBER_PATTERN) ?? []).map((digits) => Number(digits.replaceAll(',', '')));
}

/** Returns `generatedText` without blank lines and Markdown, and throws when it cannot be shown to the player. */
export function validateReadText(generatedText: string, facts: ReadFacts): string {
  const lines = generatedText
    .split('\n')
    .map((line) => line.replace(MARKDOWN_PATTERN, '').trim())
    .filter((line) => line !== '');
  const { min, max } = LINE_COUNT_RANGE;
  if (lines.length < min || lines.length > max) {
    throw new Error(`The text must have ${min} to ${max} lines, received ${lines.length}.`);
  }
  if (lines[0].length > MAX_HEADLINE_LENGTH || lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new Error(`The headline exceeds ${MAX_HEADLINE_LENGTH} characters, or a line ${MAX_LINE_LENGTH}.`);
  }
  const text = lines.join('\n');
  const factNumbers = new Set(findNumbers(JSON.stringify(facts.highlights)));
  if (NUMBER_WORD_PATTERN.test(text) || findNumbers(text).some((number) => !factNumbers.has(number))) {
    throw new Error('The text has a number that is not in facts.highlights.');
  }
  if (MEDICAL_PATTERN.test(text)) throw new Error('The text has a medical or injury term.');
  return text;
}
