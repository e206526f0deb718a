import type { ReadFacts } from '@/logic/read/readFacts';
import { validateReadText } from '../validateReadText';

const FACTS: ReadFacts = {
  highlights: [{ kind: 'personalBest', metric: 'distance', value: '11.0 km', previousBest: '9.8 km' }],
  suggestionIndex: 0,
};

const validateParagraph = (paragraph: string) =>
  validateReadText(`Headline\n${paragraph}\nMore.\nTry.`, FACTS);

test('removes Markdown and blank lines', () => {
  const text = '## **Headline**\r\n\r\n- You ran **11 km**.\n2. Up from 9.8 km.\n\nTry.\n';
  expect(validateReadText(text, FACTS)).toBe('Headline\nYou ran 11 km.\nUp from 9.8 km.\nTry.');
});

test('keeps a number that starts a line', () => {
  expect(validateParagraph('9.8 km was your best.')).toContain('\n9.8 km was');
});

test.each(['You ran 1.2 km further.', 'You ran 9 km.', 'You made 0 sprints.', 'You made twelve sprints.'])(
  'refuses the invented number in "%s"',
  (paragraph) => expect(() => validateParagraph(paragraph)).toThrow('number that is not in facts'),
);

test.each(['You risk an injury.', 'See a doctor.'])('refuses the medical claim "%s"', (paragraph) => {
  expect(() => validateParagraph(paragraph)).toThrow('medical');
});

test.each(['', 'I cannot help with that.', 'Line\n'.repeat(6)])('refuses the line count of %j', (text) => {
  expect(() => validateReadText(text, FACTS)).toThrow('must have 4 to 5 lines');
});

test('refuses a line that is too long', () => {
  expect(() => validateParagraph('word '.repeat(100))).toThrow('exceeds');
});
