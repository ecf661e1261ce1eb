export const ROUND_COUNT = 6;
export const BLIND_LABELS = ['A', 'B'] as const;
export type BlindLabel = (typeof BLIND_LABELS)[number];
type CandidateIndex = 0 | 1;

/** Admits 6 votes to 0 (3 %) and 5 to 0 (6 %), but not 5 to 1 (22 %). */
const MAX_CLEAR_CHANCE_PROBABILITY = 0.1;

/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

export interface Comparison {
  candidateIndexes: Record<BlindLabel, CandidateIndex>;
  playedLabels: BlindLabel[];
  /** One entry per finished round; null where the listener had no preference. */
  votes: (CandidateIndex | null)[];
}

export interface ComparisonResult {
  voteCounts: [number, number];
  /** Null for a tie. */
  leaderIndex: CandidateIndex | null;
  /** The probability that guessing gives a result at least this uneven. */
  chanceProbability: number;
  isClear: boolean;
}

function startRound(votes: Comparison['votes'], getRandom: RandomSource): Comparison {
  const candidateIndexes =
    getRandom() < 0.5 ? ({ A: 0, B: 1 } as const) : ({ A: 1, B: 0 } as const);
  return { candidateIndexes, playedLabels: [], votes };
}

export function startComparison(getRandom: RandomSource): Comparison {
  return startRound([], getRandom);
}

export function markLabelPlayed(comparison: Comparison, label: BlindLabel): Comparison {
  return { ...comparison, playedLabels: [...new Set([...comparison.playedLabels, label])] };
}

export function isFinished({ votes }: Comparison): boolean {
  return votes.length >= ROUND_COUNT;
}

export function canVote(comparison: Comparison): boolean {
  return !isFinished(comparison) && comparison.playedLabels.length === BLIND_LABELS.length;
}

/** Ends the round and shuffles the labels. Has no effect unless `canVote`. */
export function castVote(
  comparison: Comparison,
  label: BlindLabel | null,
  getRandom: RandomSource,
): Comparison {
  if (!canVote(comparison)) return comparison;
  const vote = label === null ? null : comparison.candidateIndexes[label];
  return startRound([...comparison.votes, vote], getRandom);
}

/** A two-sided sign test. Rounds without a preference are not counted. */
function calculateChanceProbability([firstCount, secondCount]: [number, number]): number {
  const voteCount = firstCount + secondCount;
  let combinationCount = 1;
  let tailCount = 0;
  for (let count = 0; count <= Math.min(firstCount, secondCount); count += 1) {
    tailCount += combinationCount;
    combinationCount = (combinationCount * (voteCount - count)) / (count + 1);
  }
  return Math.min(1, (2 * tailCount) / 2 ** voteCount);
}

export function getComparisonResult({ votes }: Pick<Comparison, 'votes'>): ComparisonResult {
  const firstCount = votes.filter((vote) => vote === 0).length;
  const secondCount = votes.filter((vote) => vote === 1).length;
  const chanceProbability = calculateChanceProbability([firstCount, secondCount]);
  return {
    voteCounts: [firstCount, secondCount],
    leaderIndex: firstCount === secondCount ? null : firstCount > secondCount ? 0 : 1,
    chanceProbability,
    isClear: chanceProbability <= MAX_CLEAR_CHANCE_PROBABILITY,
  };
}
