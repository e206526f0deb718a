import type { HighlightFields } from '@/logic/read/readFacts';
import type { Phrases, PhraseWriters } from './phrases';

const RECORD_BOTH_HALVES =
  'Record from kick-off to the final whistle, so that the next read can compare your halves.';

const LIMITED_DATA_PHRASES: Record<HighlightFields['limitedData']['reason'], Phrases> = {
  noGps: {
    headlines: ['A game without a map'],
    paragraphs: ['There was no GPS for this game, so this read goes on your heart rate and time alone.'],
    suggestions: [
      'Allow location on your watch and start it in the open, and the next read will cover your running too.',
    ],
  },
  noGpsOrHeartRate: {
    headlines: ['Only the clock was running'],
    paragraphs: ['Your watch recorded neither GPS nor heart rate, so there is no running or effort to read.'],
    suggestions: ['Allow location and health access on your watch, and wear it snugly above the wrist bone.'],
  },
  fewDetails: {
    headlines: ['A sketch of a game'],
    paragraphs: [
      'This recording shows no half-time break and few sprints, so there is little to compare within it.',
    ],
    suggestions: [RECORD_BOTH_HALVES],
  },
  tooShort: {
    headlines: ['Over before it began'],
    paragraphs: [
      'This recording is too short to set against a full game, so it stays out of your usual and your bests.',
    ],
    suggestions: ['Start your watch at kick-off and leave it running until the final whistle.'],
  },
  notPitchSized: {
    headlines: ['This one left the pitch'],
    paragraphs: ["The track covers far more ground than a pitch, so it isn't compared with your games."],
    suggestions: [
      'End the recording at the final whistle. If this one includes the trip home, trim it for a full read.',
    ],
  },
};

function describePlayingTime({ playingTime, distancePerMinute }: HighlightFields['playingTime']): string {
  return `You played for ${playingTime}${distancePerMinute === null ? '' : ` and covered ${distancePerMinute} a minute`}.`;
}

function writeShortAppearance({
  minutes,
  usualMinutes,
  isCameo,
}: HighlightFields['shortAppearance']): Phrases {
  const paragraphs = [
    `You played ${minutes} minutes, against your usual ${usualMinutes}, so this game is judged minute for minute.`,
    `This was an outing of ${minutes} minutes, where you usually play ${usualMinutes}, so don't read much into the totals.`,
  ];
  return isCameo
    ? {
        headlines: ['A cameo appearance', 'A short shift'],
        paragraphs,
        suggestions: [
          'With only a short spell to play, warm up fully first and go at full tempo from your first touch.',
          'In a short spell there is no need to pace yourself. Run at the players who have been on all game.',
        ],
      }
    : {
        headlines: ['A shorter game than usual', 'Short and sharp'],
        paragraphs,
        suggestions: [
          'A shorter game leaves no time to ease in. Warm up fully, and press from the first whistle.',
          'With less time to play, you can afford a higher tempo. Follow every pass with a run.',
        ],
      };
}

export const contextPhrases: PhraseWriters<'shortAppearance' | 'firstGame' | 'playingTime' | 'limitedData'> =
  {
    shortAppearance: writeShortAppearance,

    firstGame: (fields) => ({
      headlines: ['Your benchmark is set', 'The first of many'],
      paragraphs: [
        `${describePlayingTime(fields)} As your first recorded game, it's the mark that the next one is measured against.`,
      ],
      suggestions: [
        'Play your natural game and record it again. After a few games, each read shows what was unusual for you.',
      ],
    }),

    playingTime: (fields) => ({
      headlines: ['Minutes in the legs'],
      paragraphs: [describePlayingTime(fields)],
      suggestions: [RECORD_BOTH_HALVES],
    }),

    limitedData: ({ reason }) => LIMITED_DATA_PHRASES[reason],
  };
