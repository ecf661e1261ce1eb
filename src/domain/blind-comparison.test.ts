import {
  castVote,
  type Comparison,
  getComparisonResult,
  isFinished,
  markLabelPlayed,
  startComparison,
} from './blind-comparison';

const keepOrder = () => 0;
const swapOrder = () => 0.5;
const playBothLabels = (comparison: Comparison) =>
  markLabelPlayed(markLabelPlayed(comparison, 'A'), 'B');

test.each([
  { random: 0.49, expected: { A: 0, B: 1 } },
  { random: 0.5, expected: { A: 1, B: 0 } },
])('assigns the labels from the random value $random', ({ random, expected }) => {
  expect(startComparison(() => random).candidateIndexes).toEqual(expected);
});

test('ignores a vote when only one label was played, however often', () => {
  const comparison = markLabelPlayed(markLabelPlayed(startComparison(keepOrder), 'A'), 'A');
  expect(castVote(comparison, 'A', keepOrder).votes).toEqual([]);
});

test('credits a vote to the candidate behind the label', () => {
  expect(castVote(playBothLabels(startComparison(swapOrder)), 'A', keepOrder).votes).toEqual([1]);
});

test('starts the next round shuffled and unplayed', () => {
  expect(castVote(playBothLabels(startComparison(keepOrder)), null, swapOrder)).toEqual({
    candidateIndexes: { A: 1, B: 0 },
    playedLabels: [],
    votes: [null],
  });
});

test('finishes after six rounds and takes no further vote', () => {
  let comparison = startComparison(keepOrder);
  for (let index = 0; index < 7; index += 1) {
    comparison = castVote(playBothLabels(comparison), 'A', keepOrder);
  }
  expect([isFinished(comparison), comparison.votes.length]).toEqual([true, 6]);
});

test.each<[Comparison['votes'], number | null, number, boolean]>([
  [[0, 0, 0, 0, 0, 0], 0, 0.03125, true],
  [[1, 1, 1, 1, 1, null], 1, 0.0625, true],
  [[1, 1, 1, 1, 1, 0], 1, 0.21875, false],
  [[0, 0, 0, 0, null, null], 0, 0.125, false],
  [[0, 0, 0, 0, 1, 1], 0, 0.6875, false],
  [[0, 0, 0, 1, 1, 1], null, 1, false],
  [[null, null, null, null, null, null], null, 1, false],
])('rates the votes %j', (votes, leaderIndex, chanceProbability, isClear) => {
  expect(getComparisonResult({ votes })).toMatchObject({ leaderIndex, chanceProbability, isClear });
});
