import type {BoardSummary, OwnStageChange, StageTotal} from '../api/generated';
import type {QueuedOperation} from '../offlineQueue/queueSlice';
import {matchesQuery, type CardListQuery} from './cardList';
import {isStageOperation} from './resolveCard';
import type {CountedCard, RecordedMove} from './reviewSlice';

export interface FetchedSummary extends BoardSummary {
  /** The device's time when the summary was requested; it may lack any later change. */
  requestedAt: number;
}

function buildTotalChange(card: CountedCard, sign: number): StageTotal {
  const {stage, currency, askAmount} = card;
  return {stage, currency, applicationCount: sign, askTotal: sign * (askAmount ?? 0)};
}

function buildOwnChange({changeId, before, after, createdAt}: RecordedMove): OwnStageChange {
  const stages = {fromStage: before.stage, toStage: after.stage};
  return {id: changeId, applicationId: before.id, createdAt, ...stages};
}

/** Whether `move` will be in the summary once the queue has been sent and the summary refetched. */
function isInEffect(
  {changeId, confirmedAt}: RecordedMove,
  {ownChanges, requestedAt}: FetchedSummary,
  operations: QueuedOperation[],
): boolean {
  const pendingKinds = operations
    .filter(isStageOperation)
    .filter(({payload}) => payload.changeId === changeId)
    .map(({kind}) => kind);
  if (pendingKinds.includes('undoStageChange')) {
    return false;
  }
  if (pendingKinds.includes('moveStage')) {
    return true;
  }
  // A summary that lacks an earlier confirmed move is right: the move is old or its card deleted.
  return (
    confirmedAt !== null &&
    (confirmedAt >= requestedAt || ownChanges.some(({id}) => id === changeId))
  );
}

/** Adds the moves that `summary` lacks, and subtracts those that were undone after it was read. */
export function correctSummary(
  summary: FetchedSummary,
  query: CardListQuery,
  moves: RecordedMove[],
  operations: QueuedOperation[],
): BoardSummary {
  const includedIds = new Set(summary.ownChanges.map(({id}) => id));
  const totals = [...summary.totals];
  let {ownChanges} = summary;

  function replaceCard(removedCard: CountedCard, addedCard: CountedCard): void {
    if (matchesQuery(removedCard, query)) {
      totals.push(buildTotalChange(removedCard, -1));
    }
    if (matchesQuery(addedCard, query)) {
      totals.push(buildTotalChange(addedCard, 1));
    }
  }

  for (const move of moves) {
    const isExpected = isInEffect(move, summary, operations);
    const isIncluded = includedIds.has(move.changeId);
    if (isExpected && !isIncluded) {
      replaceCard(move.before, move.after);
      ownChanges = [...ownChanges, buildOwnChange(move)];
    } else if (isIncluded && !isExpected) {
      replaceCard(move.after, move.before);
      ownChanges = ownChanges.filter(({id}) => id !== move.changeId);
    }
  }
  return {totals, ownChanges};
}
