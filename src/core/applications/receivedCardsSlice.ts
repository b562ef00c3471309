import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import minBy from 'lodash-es/minBy';

import {api, type ApplicationCard} from '../api/generated';
import {sessionEnded, sessionStarted} from '../session/sessionSlice';

const MAX_CARD_COUNT = 300;

export interface ReceivedCard {
  card: ApplicationCard;
  receivedAt: number;
}

type ReceivedCardsState = Record<string, ReceivedCard>;

const initialState: ReceivedCardsState = {};

const isCardResponse = isAnyOf(
  api.endpoints.updateStage.matchFulfilled,
  api.endpoints.undoStageChange.matchFulfilled,
  api.endpoints.setPassReason.matchFulfilled,
  api.endpoints.sendPassNote.matchFulfilled,
);

function storeCard(state: ReceivedCardsState, {card, receivedAt}: ReceivedCard): void {
  if ((state[card.id]?.card.version ?? 0) > card.version) {
    return;
  }
  state[card.id] = {card, receivedAt};
  if (Object.keys(state).length > MAX_CARD_COUNT) {
    const oldest = minBy(Object.values(state), entry => entry.receivedAt);
    delete state[oldest?.card.id ?? card.id];
  }
}

/** The newest version of each card that arrived outside a list: by event or in a write's response. */
export const receivedCardsSlice = createSlice({
  name: 'receivedCards',
  initialState,
  reducers: {
    cardReceived: (state, action: PayloadAction<ReceivedCard>) => storeCard(state, action.payload),
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
    builder.addMatcher(isCardResponse, (state, {payload, meta}) =>
      storeCard(state, {card: payload, receivedAt: meta.fulfilledTimeStamp}),
    );
  },
});

export const {cardReceived} = receivedCardsSlice.actions;
