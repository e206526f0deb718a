import type { Comparison, HighlightFields } from '@/logic/read/readFacts';
import type { Phrases, PhraseWriters } from './phrases';

/** Returns, for example, "your usual 104 m" or "last game's 104 m". */
function describeBaseline({
  baseline,
  baselineValue,
}: Pick<Comparison, 'baseline' | 'baselineValue'>): string {
  return baseline === 'usual' ? `your usual ${baselineValue}` : `last game's ${baselineValue}`;
}

const getBaselineName = ({ baseline }: Comparison) => (baseline === 'usual' ? 'usual' : 'last time');

/** Returns, for example, "in line with your usual 104 m", and does not repeat an equal value. */
function describeLevel(comparison: Comparison): string {
  return comparison.value === comparison.baselineValue
    ? `the same as ${getBaselineName(comparison)}`
    : `in line with ${describeBaseline(comparison)}`;
}

function writePersonalBest({ metric, value, previousBest }: HighlightFields['personalBest']): Phrases {
  return {
    topSpeed: {
      headlines: ['Your fastest yet', 'A new top gear', 'Never been quicker'],
      paragraphs: [
        `You hit ${value}, faster than in any game before it. The old mark was ${previousBest}.`,
        `Your top speed of ${value} was a personal best, up from ${previousBest}.`,
        `Your speed record stood at ${previousBest}. You took it to ${value}.`,
      ],
      suggestions: [
        'Put that pace to work: start on the shoulder of the last defender and go as the pass is struck.',
        'You have the speed, so look for the open grass. Ask for the ball into space, not to feet.',
      ],
    },
    distance: {
      headlines: [
        'More ground than ever',
        'Your biggest shift yet',
        'Every blade of grass',
        'A new distance record',
      ],
      paragraphs: [
        `At ${value}, this was the furthest you'd gone in a game. Your best before it was ${previousBest}.`,
        `You had never run this far in a game: ${value}, beating the ${previousBest} you managed before.`,
        `You pushed your distance record from ${previousBest} to ${value}.`,
        `Your ${value} was a personal best. Until this game, ${previousBest} was as far as you'd gone.`,
      ],
      suggestions: [
        'The engine is there. Turn some of that steady running into late runs into the box.',
        'Make the distance count: after each pass, move straight to where you can get it back.',
      ],
    },
    sprintCount: {
      headlines: ['More sprints than ever', 'You kept on going'],
      paragraphs: [
        `You'd never sprinted so often. Your count of ${value} beat your record of ${previousBest}.`,
        `No earlier game of yours had as many sprints: ${value}, against an old best of ${previousBest}.`,
        `You raised your record for sprints in a game from ${previousBest} to ${value}.`,
      ],
      suggestions: [
        'You can repeat a sprint, so double up: check towards the ball, then spin in behind.',
        'Keep the runs coming, and call early so that more of them get the pass.',
      ],
    },
  }[metric];
}

function writeDistancePerMinute(comparison: Comparison): Phrases {
  const { value, changePercent, direction } = comparison;
  const baseline = describeBaseline(comparison);
  return {
    up: {
      headlines: [`Busier than ${getBaselineName(comparison)}`, 'Always on the move', 'A proper shift'],
      paragraphs: [
        `You covered ${value} for every minute you played, ${changePercent}% more than ${baseline}.`,
        `Your work rate was up ${changePercent}%: ${value} a minute, against ${baseline}.`,
      ],
      suggestions: [
        'Think back to what kept you so involved, and ask for the same role again.',
        'Keep the work rate, and scan before each run so that it takes you into space.',
      ],
    },
    down: {
      headlines: ['A quieter game', `Less ground than ${getBaselineName(comparison)}`, 'A gear lower'],
      paragraphs: [
        `You covered ${value} for every minute you played, ${changePercent}% less than ${baseline}.`,
        `Your work rate was down ${changePercent}%: ${value} a minute, against ${baseline}.`,
      ],
      suggestions: [
        'When the ball is on the far side, jog across with it instead of watching. That is where distance goes missing.',
        'Move after every pass, even a few steps, so that you are always an option for the return.',
        'Jog back into position when the ball goes out, instead of walking.',
      ],
    },
    level: {
      headlines: ['True to form', 'Right on your level', 'Steady as ever'],
      paragraphs: [
        `Your work rate held at ${value} a minute, ${describeLevel(comparison)}.`,
        `You covered ${value} for every minute you played, ${describeLevel(comparison)}.`,
      ],
      suggestions: [
        'Your level is settled, so stretch it: pick one spell in each half and press every ball in it.',
        'Add one habit: follow your pass forward each time your team breaks.',
      ],
    },
  }[direction];
}

function writeTopSpeed(comparison: Comparison): Phrases {
  const { value, changePercent, direction } = comparison;
  const baseline = describeBaseline(comparison);
  const findSpace = [
    'Top speed needs a run-up. Start one run from deep and keep accelerating all the way through it.',
    'Finish your warm-up with a few flat-out strides, then take the first chance to race someone.',
  ];
  return {
    up: {
      headlines: ['An extra yard of pace', `Quicker than ${getBaselineName(comparison)}`],
      paragraphs: [
        `You reached ${value}, ${changePercent}% quicker than ${baseline}.`,
        `There was more pace in your legs: ${value} at your fastest, against ${baseline}.`,
      ],
      suggestions: ['Use that pace early. Run at your marker in the opening minutes and see how they cope.'],
    },
    down: {
      headlines: ['Top gear went unused', 'Never quite flat out'],
      paragraphs: [
        `You topped out at ${value}, ${changePercent}% short of ${baseline}.`,
        `Your fastest run was ${value}, below ${baseline}.`,
      ],
      suggestions: findSpace,
    },
    level: {
      headlines: ['The pace was there'],
      paragraphs: [`Your top speed of ${value} was ${describeLevel(comparison)}.`],
      suggestions: findSpace,
    },
  }[direction];
}

function writeSprintCount({ value, baseline, baselineValue, direction }: Comparison): Phrases {
  const sprints = { '0': 'no sprints', '1': '1 sprint' }[value] ?? `${value} sprints`;
  const expected =
    baseline === 'usual'
      ? `you usually make about ${baselineValue} in that time`
      : `last game's rate would give about ${baselineValue}`;
  const addSprints = [
    'Give yourself a trigger: each time your team wins the ball, sprint into the nearest space.',
    'Make the run even when the pass looks unlikely. It pulls a defender away for someone else.',
  ];
  return {
    up: {
      headlines: ['Run after run', 'A game of bursts'],
      paragraphs: [
        `You kept bursting into space: ${sprints}, where ${expected}.`,
        `You made ${sprints}, where ${expected}.`,
      ],
      suggestions: ['Keep making the runs, and use the stoppages to get your breath back for the next one.'],
    },
    down: {
      headlines: ['Fewer bursts this time', 'More cruising than sprinting'],
      paragraphs: [
        `The bursts were scarcer: ${sprints}, where ${expected}.`,
        `You made ${sprints}, where ${expected}.`,
      ],
      suggestions: addSprints,
    },
    level: {
      headlines: ['Your normal share of runs'],
      paragraphs: [`You made ${sprints}. That's nothing out of the ordinary, as ${expected}.`],
      suggestions: addSprints,
    },
  }[direction];
}

function writeEffortScore(comparison: Comparison): Phrases {
  const { value, direction } = comparison;
  const baseline = describeBaseline(comparison);
  return {
    up: {
      headlines: ['You dug deep', `Harder work than ${getBaselineName(comparison)}`],
      paragraphs: [
        `Going by your heart rate, this one took more out of you: an effort of ${value}, against ${baseline}.`,
        `Your effort score rose to ${value} from ${baseline}, so more of the game was spent working hard.`,
      ],
      suggestions: [
        'Choose your moments: press when a teammate is close enough to back you up, and hold when not.',
      ],
    },
    down: {
      headlines: ['Something left in the tank', 'An easier ride'],
      paragraphs: [
        `Going by your heart rate, this was an easier game: an effort of ${value}, against ${baseline}.`,
        `Your effort score dropped to ${value} from ${baseline}, so less of the game was spent working hard.`,
      ],
      suggestions: [
        'If you finish with something to spare, spend it: be the first to close down when the ball is lost.',
      ],
    },
    level: {
      headlines: ['A familiar workload'],
      paragraphs: [`Your effort score of ${value} was ${describeLevel(comparison)}.`],
      suggestions: [
        'Pick one spell in each half to raise the tempo, and see how quickly you settle afterwards.',
      ],
    },
  }[direction];
}

export const historyPhrases: PhraseWriters<
  'personalBest' | 'distancePerMinute' | 'topSpeed' | 'sprintCount' | 'effortScore' | 'attackingThirdShare'
> = {
  personalBest: writePersonalBest,
  distancePerMinute: writeDistancePerMinute,
  topSpeed: writeTopSpeed,
  sprintCount: writeSprintCount,
  effortScore: writeEffortScore,
  attackingThirdShare(shares) {
    const share = `${shares.value} of your running was in the attacking third, against ${describeBaseline(shares)}.`;
    return shares.direction === 'up'
      ? {
          headlines: ['Further up the pitch', 'On the front foot'],
          paragraphs: [`You played higher up: ${share}`],
          suggestions: ['When you push on, agree who covers behind you so that you can commit to the run.'],
        }
      : {
          headlines: ['A deeper role', 'Holding the fort'],
          paragraphs: [`You sat deeper: ${share}`],
          suggestions: ['If the role allows it, pick a moment in each half to join the attack late.'],
        };
  },
};
