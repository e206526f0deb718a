import { formatDuration } from '@/logic/format/time';
import { type HistoryGame, selectGameHistory } from '@/logic/history/gameHistory';
import { computeDistancePerMinuteM, getPlayingTimeSec } from '@/logic/history/gameMetrics';
import { getRankingExclusion } from '@/logic/ranking/eligibility';
import { selectRankedSessions } from '@/logic/ranking/selectRankedSessions';
import { type Candidate, formatLengthText, type ReadContext, type ReadProfile } from './candidate';
import { findHistoryCandidates } from './historyCandidates';
import { findInGameCandidates, findTimeInTopZones } from './inGameCandidates';
import type { HighlightKind, ReadFacts } from './readFacts';

const MIN_HIGHLIGHT_COUNT = 2;
const MAX_HIGHLIGHT_COUNT = 3;
const LEADING_SCORE = 10;
const HALF_KINDS: HighlightKind[] = ['distancePerMinuteByHalf', 'sprintsByHalf'];

const FEW_DETAILS: Candidate = {
  highlight: { kind: 'limitedData', reason: 'fewDetails' },
  topic: 'data',
  score: 0,
};

function compareByScore(first: Candidate, second: Candidate): number {
  return second.score - first.score;
}

function describePlayingTime(
  { game: { stats }, profile }: ReadContext,
  kind: 'firstGame' | 'playingTime',
): Candidate {
  const paceM = computeDistancePerMinuteM(stats);
  const highlight = {
    kind,
    playingTime: formatDuration(getPlayingTimeSec(stats)),
    distancePerMinute: paceM ? formatLengthText(paceM, profile.units) : null,
  };
  return { highlight, topic: 'time', score: kind === 'firstGame' ? LEADING_SCORE : 0.1 };
}

function findLimitedData({ game: { stats } }: ReadContext): Candidate | null {
  const exclusion = getRankingExclusion(stats);
  if (exclusion)
    return { highlight: { kind: 'limitedData', reason: exclusion }, topic: 'data', score: LEADING_SCORE };
  if (stats.centroid !== null) return null;
  const reason = stats.avgHr === null ? 'noGpsOrHeartRate' : 'noGps';
  return { highlight: { kind: 'limitedData', reason }, topic: 'data', score: 0.6, isWeakness: true };
}

function addDistinctTopics(
  selected: Candidate[],
  candidates: (Candidate | null | undefined)[],
  maxCount: number,
): void {
  for (const candidate of candidates) {
    if (!candidate || selected.some(({ topic }) => topic === candidate.topic)) continue;
    if (selected.length < maxCount) selected.push(candidate);
  }
}

/** Takes the best comparison with earlier games and the best between halves, then the best of the rest. */
function selectCandidates(context: ReadContext): Candidate[] {
  const isComparable = getRankingExclusion(context.game.stats) === null;
  const history = isComparable ? findHistoryCandidates(context).sort(compareByScore) : [];
  const inGame = isComparable ? findInGameCandidates(context).sort(compareByScore) : [];
  if (isComparable && context.earlierGames.length === 0)
    history.push(describePlayingTime(context, 'firstGame'));
  const limitedData = findLimitedData(context);
  const prioritized = [
    limitedData,
    history[0],
    inGame.find(({ highlight }) => HALF_KINDS.includes(highlight.kind)),
    ...[...history, ...inGame, findTimeInTopZones(context)]
      .filter((candidate) => candidate !== null)
      .sort(compareByScore),
  ];

  const selected: Candidate[] = [];
  addDistinctTopics(selected, prioritized, MAX_HIGHLIGHT_COUNT);
  addDistinctTopics(
    selected,
    [describePlayingTime(context, 'playingTime'), FEW_DETAILS],
    MIN_HIGHLIGHT_COUNT,
  );
  return selected.sort(compareByScore);
}

/** Selects what is notable about `game`, against the games among `sessions` that were played before it. */
export function selectReadFacts(
  game: HistoryGame,
  sessions: readonly HistoryGame[],
  profile: ReadProfile,
): ReadFacts {
  const allSessions = [game, ...sessions.filter(({ id }) => id !== game.id)];
  const rankedGames = selectRankedSessions(allSessions);
  const history = selectGameHistory(game, allSessions, rankedGames);
  const selected = selectCandidates({ ...history, profile, isRanked: rankedGames.includes(game) });
  return {
    highlights: selected.map(({ highlight }) => highlight),
    suggestionIndex: Math.max(
      0,
      selected.findIndex(({ isWeakness }) => isWeakness),
    ),
  };
}
