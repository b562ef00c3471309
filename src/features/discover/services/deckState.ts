import type {ApplicationCard} from '@core/api/generated';

// Enough for the cards that are still flying out during rapid swipes.
const MAX_DECISION_COUNT = 2;

type CardPosition = 'top' | 'next' | 'taken' | 'passed';

export interface Decision {
  /** The card as it was shown while it was on top. */
  before: ApplicationCard;
  after: ApplicationCard;
  isOwn: boolean;
}

export interface DeckState {
  topCard: ApplicationCard | undefined;
  /** The latest cards to leave the top, newest first. They stay mounted off screen for an undo. */
  decisions: Decision[];
}

interface DeckInput {
  /** The new applications, in the chosen order. */
  cards: ApplicationCard[];
  /** The latest version of the state's `topCard`; undefined once it is deleted. */
  currentTopCard: ApplicationCard | undefined;
  userId: string;
}

/** An undo restores `latestChangeId`, whereas a later move back to New sets another. */
function findUndoneCard(
  decisions: Decision[],
  cards: ApplicationCard[],
): ApplicationCard | undefined {
  return cards.find(card =>
    decisions.some(
      ({before, isOwn}) =>
        isOwn && before.id === card.id && before.latestChangeId === card.latestChangeId,
    ),
  );
}

/** Replaces the top card only when it is decided or deleted, or when the user undoes a decision. */
export function advanceDeck(
  state: DeckState,
  {cards, currentTopCard, userId}: DeckInput,
): DeckState {
  const undecidedTopCard = currentTopCard?.stage === 'new' ? currentTopCard : undefined;
  const decisions = state.decisions.filter(({before}) => !cards.some(({id}) => id === before.id));
  if (state.topCard && currentTopCard && !undecidedTopCard) {
    const isOwn = currentTopCard.stageChangedById === userId;
    decisions.unshift({before: state.topCard, after: currentTopCard, isOwn});
  }
  return {
    topCard: findUndoneCard(state.decisions, cards) ?? undecidedTopCard ?? cards[0],
    decisions: decisions.slice(0, MAX_DECISION_COUNT),
  };
}

export interface CardLayer {
  card: ApplicationCard;
  position: CardPosition;
}

/** The mounted cards, from back to front. */
export function listLayers({topCard, decisions}: DeckState, cards: ApplicationCard[]): CardLayer[] {
  const nextCard = cards.find(({id}) => id !== topCard?.id);
  const layers: CardLayer[] = [];
  if (nextCard) {
    layers.push({card: nextCard, position: 'next'});
  }
  if (topCard) {
    layers.push({card: topCard, position: 'top'});
  }
  for (const {before, after} of decisions) {
    layers.push({card: before, position: after.stage === 'passed' ? 'passed' : 'taken'});
  }
  return layers;
}
