import type { HighlightFields } from '@/logic/read/readFacts';
import type { Phrases, PhraseWriters } from './phrases';

type Halves = HighlightFields['distancePerMinuteByHalf'];

/** Two changes that differ by less than this many percentage points are the same pattern. */
const SAME_PATTERN_POINTS = 4;

function isUsualPattern({ direction, changePercent, usual }: Halves): boolean {
  if (usual?.direction !== direction) return false;
  return direction === 'level' || Math.abs(usual.changePercent - changePercent) < SAME_PATTERN_POINTS;
}

function describeUsualHalves(halves: Halves): string {
  const { usual } = halves;
  if (usual === null) return '';
  if (isUsualPattern(halves)) return " That's your normal pattern.";
  return {
    up: ` You usually pick up by ${usual.changePercent}%.`,
    down: ` You usually drop by ${usual.changePercent}%.`,
    level: ' Your halves are usually even.',
  }[usual.direction];
}

function writeHalves(halves: Halves): Phrases {
  const { firstHalf, secondHalf, changePercent, direction, usual } = halves;
  const hasFadedLessThanUsual = usual?.direction === 'down' && usual.changePercent > changePercent;
  const fadeHeadlines = hasFadedLessThanUsual
    ? ['Less of a fade than usual', 'You held on better']
    : ['Faded after the break', 'A game of two halves', 'Your best came early', 'Heavier legs late on'];
  const phrases = {
    down: {
      headlines: isUsualPattern(halves)
        ? ['A familiar shape', 'The usual dip after the break']
        : fadeHeadlines,
      paragraphs: [
        `You slowed by ${changePercent}% after the break, from ${firstHalf} a minute to ${secondHalf}.`,
        `You went from ${firstHalf} a minute to ${secondHalf} after half-time, a drop of ${changePercent}%.`,
        `The first half was your busier one, at ${firstHalf} a minute. The second fell ${changePercent}% to ${secondHalf}.`,
      ],
      suggestions: [
        'Hold a little back in the opening spell, and spend it straight after the break.',
        'Let the ball do more of the work in the first half: pass and hold your position, and save the long runs for later.',
        'Set yourself a second-half job, such as being first to every loose ball near you. It keeps you moving when the legs want to stop.',
        'Keep moving through half-time, and make your first run of the second half a hard one.',
        'Let the lost causes go early on. Those chases are the ones you pay for late in the game.',
      ],
    },
    up: {
      headlines: ['Stronger after the break', 'You grew into it', 'A big second half'],
      paragraphs: [
        `You stepped it up by ${changePercent}% after the break, from ${firstHalf} a minute to ${secondHalf}.`,
        `The second half was your busier one: ${secondHalf} a minute, up ${changePercent}% on the first.`,
      ],
      suggestions: [
        'You had more to give early on. Warm up a little longer and start at your second-half tempo.',
        'Get an early touch and an early run in, so that you are into the game from the first whistle.',
      ],
    },
    level: {
      headlines: ['Even from start to finish', 'No let-up'],
      paragraphs:
        firstHalf === secondHalf
          ? [`You kept up exactly the same pace in both halves: ${firstHalf} a minute.`]
          : [
              `You didn't fade: ${firstHalf} a minute before the break and ${secondHalf} after it.`,
              `Your halves were evenly paced, at ${firstHalf} and ${secondHalf} a minute.`,
            ],
      suggestions: [
        'You last the game, so try raising the tempo in the closing stages, when others are tiring.',
      ],
    },
  }[direction];
  return { ...phrases, paragraphs: phrases.paragraphs.map((text) => text + describeUsualHalves(halves)) };
}

export const inGamePhrases: PhraseWriters<
  | 'distancePerMinuteByHalf'
  | 'sprintsByHalf'
  | 'sprintBurst'
  | 'spellWithoutSprint'
  | 'fastestSprint'
  | 'timeInTopHeartRateZones'
> = {
  distancePerMinuteByHalf: writeHalves,

  sprintsByHalf: ({ firstHalf, secondHalf, direction }) =>
    direction === 'down'
      ? {
          headlines: ['The sprints came early', 'Fast out of the blocks'],
          paragraphs: [
            `Your sprints thinned out, from ${firstHalf} in the first half to ${secondHalf || 'none'} in the second.`,
            `You sprinted ${firstHalf} times before half-time and ${secondHalf ? `only ${secondHalf}` : 'not once'} after it.`,
          ],
          suggestions: [
            'Save a few sprints for the second half, when the gaps are bigger and they are worth more.',
            'Be choosier with your early runs: go when the passer has their head up, and wait when not.',
          ],
        }
      : {
          headlines: ['The sprints came late', 'Saving it for the second half'],
          paragraphs: [
            `Your sprints picked up, from ${firstHalf || 'none'} in the first half to ${secondHalf} in the second.`,
            `You sprinted ${secondHalf} times after half-time, against ${firstHalf || 'none'} before it.`,
          ],
          suggestions: ['Test your marker sooner. Make one all-out run in the opening minutes.'],
        },

  sprintBurst: ({ sprintCount, totalSprintCount, fromMinute, toMinute }) => ({
    headlines: ['One blistering spell', 'A purple patch'],
    paragraphs: [
      `Your liveliest spell came between minutes ${fromMinute} and ${toMinute}, with ${sprintCount} of your ${totalSprintCount} sprints.`,
      `Minutes ${fromMinute} to ${toMinute} were your most intense, with ${sprintCount} sprints in quick succession.`,
    ],
    suggestions: [
      'Replay your liveliest spell on the map, and look for the spaces you found there again.',
      'After a flurry of sprints, hold your position for a moment so that the next run is at full pace.',
    ],
  }),

  spellWithoutSprint: ({ minutes, fromMinute, toMinute }) => ({
    headlines: ['One long lull', 'In and out of the game'],
    paragraphs: [
      `You went ${minutes} minutes without a sprint, from minute ${fromMinute} to ${toMinute}.`,
      `The game passed you by a little from minute ${fromMinute} to ${toMinute}: ${minutes} minutes with no sprint.`,
    ],
    suggestions: [
      'When you notice the game drifting away from you, go and find it: press once, or come short for the ball.',
      'If the ball stops coming your way, change your position for a while and make one hard run.',
    ],
  }),

  fastestSprint: ({ speed, length, minute, isLate }) =>
    isLate
      ? {
          headlines: ['Still quick at the end', 'Saved the fastest for last'],
          paragraphs: [
            `Your fastest run came late, in minute ${minute}: ${speed} in a sprint of ${length}.`,
            `You still had your legs in minute ${minute}, when you hit your top speed of ${speed}.`,
          ],
          suggestions: ['Your pace lasts, so ask for the ball in behind late on, when defenders are tiring.'],
        }
      : {
          headlines: ['One run stood out'],
          paragraphs: [
            `Your fastest run came in minute ${minute}, a sprint of ${length} that peaked at ${speed}.`,
            `Minute ${minute} brought your quickest moment: ${speed} in a sprint of ${length}.`,
          ],
          suggestions: ['Find your fastest run on the map, and look for that same channel again.'],
        },

  timeInTopHeartRateZones: ({ minutes, percent, isHigh }) => ({
    headlines: isHigh ? ['Hard work throughout', 'Little time to breathe'] : ['Hard in spells'],
    paragraphs: [
      `You spent ${minutes} minutes in your top two heart rate zones, ${percent}% of the game.`,
      `Your heart rate was in the hard or all-out zone for ${percent}% of the game, ${minutes} minutes in all.`,
    ],
    suggestions: [
      isHigh
        ? 'Use throw-ins and goal kicks to slow your breathing, so that you are ready for the next burst.'
        : 'Pick one spell in each half to press every ball.',
    ],
  }),
};
