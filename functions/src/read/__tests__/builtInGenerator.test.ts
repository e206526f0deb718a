import fc from 'fast-check';
import { selectReadFacts } from '@/logic/read/selectReadFacts';
import { createSeason, createWeeklyGame, READ_PROFILE } from '@test/support/readScenarios';
import { composeReadText, writePhrases } from '../builtIn/builtInGenerator';
import { validateReadText } from '../validateReadText';

const gameOptionsArbitrary = fc
  .record({
    hasGps: fc.constantFrom(true, true, true, false),
    pacesM: fc.array(fc.integer({ min: 0, max: 160 }), { minLength: 1, maxLength: 2 }),
    periodMinutes: fc.constantFrom(1, 6, 20, 45, 45, 45),
    peakSpeedMps: fc.integer({ min: 55, max: 100 }).map((tenths) => tenths / 10),
    sprintFractions: fc.array(fc.integer({ min: 0, max: 99 }), { maxLength: 40, size: 'max' }),
    bpm: fc.option(fc.integer({ min: 70, max: 195 })),
    attackM: fc.integer({ min: 0, max: 4000 }),
    isPitchSized: fc.constantFrom(true, true, true, true, false),
  })
  .map(({ sprintFractions, attackM, isPitchSized, pacesM, ...options }) => {
    if (!options.hasGps) return options;
    const totalMinutes = options.periodMinutes * pacesM.length;
    const sprintMinutes = sprintFractions
      .map((percent) => (percent * totalMinutes) / 100)
      .sort((a, b) => a - b);
    return {
      ...options,
      pacesM,
      sprintMinutes,
      stats: { isPitchSized, zoneDistanceM: { def: 2000, mid: 3000, att: attackM } },
    };
  });

test('every wording of every game is valid and complete', () => {
  const seenKinds = new Set();
  const seasonArbitrary = fc.array(gameOptionsArbitrary, { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(seasonArbitrary, fc.constantFrom('km', 'mi'), (season, units: any) => {
      const games = season.map((options, weekIndex) => createWeeklyGame(weekIndex, options));
      const facts = selectReadFacts(games.at(-1), games, { ...READ_PROFILE, units });
      const text = composeReadText(facts);
      expect(validateReadText(text, facts)).toBe(text);
      for (const highlight of facts.highlights) {
        seenKinds.add(highlight.kind);
        const { headlines, paragraphs, suggestions } = writePhrases(highlight);
        for (const wording of [...headlines, ...paragraphs, ...suggestions]) {
          validateReadText(`Headline\n${wording}\nParagraph.\nSuggestion.`, facts);
          expect(wording).not.toMatch(/undefined|null|NaN|Infinity|\b1 (sprints|minutes|times)/);
          expect(wording).not.toMatch(units === 'km' ? /\d (mi|mph|yd)\b/ : /\d (km|m)\b/);
        }
      }
    }),
    { seed: 1, numRuns: 600 },
  );
  expect(seenKinds.size).toBe(16);
});

test('any numbers in stats give a text, and no string of stats reaches the facts', () => {
  const number = fc.oneof(
    fc.constantFrom(0, -1, 600, 1e6, Number.MAX_VALUE, -Number.MAX_VALUE),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  const range = { startT: number, endT: number, distanceM: number };
  const statsArbitrary = fc.record({
    inputKey: fc.constant('free text'),
    pitchId: fc.constant('free text'),
    sprintCount: fc.maxSafeInteger(),
    sprints: fc.array(fc.record({ ...range, peakSpeedMps: number })),
    periods: fc.array(fc.record({ ...range, durationSec: number }), { maxLength: 2 }),
    heartRateHistogram: fc.record({ minBpm: fc.maxSafeInteger(), seconds: fc.array(number) }),
    zoneDistanceM: fc.record({ def: number, mid: number, att: number }),
  });
  fc.assert(
    fc.property(fc.array(statsArbitrary, { minLength: 1 }), (season) => {
      const games = season.map((stats: any, weekIndex) => createWeeklyGame(weekIndex, { stats }));
      const facts = selectReadFacts(games.at(-1), games, READ_PROFILE);
      expect(JSON.stringify(facts)).not.toContain('free text');
      expect(composeReadText(facts).split('\n')).toHaveLength(facts.highlights.length + 2);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('similar games get different wordings', () => {
  const texts = [70, 72, 74, 76, 78, 80, 82, 84].map((paceM) =>
    composeReadText(
      selectReadFacts(createWeeklyGame(9, { pacesM: [paceM, paceM] }), createSeason(5), READ_PROFILE),
    ),
  );
  expect(new Set(texts.map((text) => text.replace(/\d/g, ''))).size).toBeGreaterThanOrEqual(6);
});
