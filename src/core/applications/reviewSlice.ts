import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {api, type ApplicationCard, type Round} from '../api/generated';
import {sessionEnded, sessionStarted} from '../session/sessionSlice';

const MAX_MOVE_COUNT = 200;

export const DECK_SORTS = ['score', 'newest', 'oldest'] as const;

/** The fields of a card that filters, counts and totals depend on. */
export const COUNTED_FIELDS = [
  'id',
  'stage',
  'leadManagerId',
  'scoreTotal',
  'thesisFit',
  'sector',
  'round',
  'country',
  'currency',
  'askAmount',
] as const;

export type CountedCard = Pick<ApplicationCard, (typeof COUNTED_FIELDS)[number]>;

/** An inactive filter is undefined, so that equal selections share one cached result. */
export interface CardFilters {
  minScore?: number;
  sectors?: string[];
  rounds?: Round[];
  countries?: string[];
  fitsThesis?: true;
}

/** A stage change made on this device, which a fetched summary may or may not include. */
export interface RecordedMove {
  changeId: string;
  before: CountedCard;
  after: CountedCard;
  createdAt: string;
  /** The device's time when the server confirmed the move; null until then and after its undo. */
  confirmedAt: number | null;
}

interface ReviewState {
  sort: (typeof DECK_SORTS)[number];
  filters: CardFilters;
  boardScope: 'all' | 'mine';
  moves: RecordedMove[];
}

const initialState: ReviewState = {sort: 'score', filters: {}, boardScope: 'all', moves: []};

function updateMove(state: ReviewState, changeId: string, update: Partial<RecordedMove>): void {
  state.moves = state.moves.map(move => (move.changeId === changeId ? {...move, ...update} : move));
}

/** What the cards and the board share. */
export const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {
    sortChanged(state, action: PayloadAction<ReviewState['sort']>) {
      state.sort = action.payload;
    },
    filtersChanged(state, action: PayloadAction<CardFilters>) {
      Object.assign(state.filters, action.payload);
    },
    filtersCleared(state) {
      state.filters = {};
    },
    boardScopeChanged(state, action: PayloadAction<ReviewState['boardScope']>) {
      state.boardScope = action.payload;
    },
    moveRecorded(state, action: PayloadAction<RecordedMove>) {
      state.moves = [...state.moves, action.payload].slice(-MAX_MOVE_COUNT);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
    builder.addMatcher(api.endpoints.updateStage.matchFulfilled, (state, {payload, meta}) => {
      const {changeId} = meta.arg.originalArgs.stageUpdate;
      updateMove(state, changeId, {
        confirmedAt: meta.fulfilledTimeStamp,
        createdAt: payload.stageChangedAt,
      });
    });
    builder.addMatcher(api.endpoints.undoStageChange.matchFulfilled, (state, {meta}) =>
      updateMove(state, meta.arg.originalArgs.changeId, {confirmedAt: null}),
    );
  },
  selectors: {
    selectSort: state => state.sort,
    selectFilters: state => state.filters,
    selectActiveFilterCount: state => Object.values(state.filters).filter(Boolean).length,
    selectBoardScope: state => state.boardScope,
    selectMoves: state => state.moves,
  },
});

export const {sortChanged, filtersChanged, filtersCleared, boardScopeChanged, moveRecorded} =
  reviewSlice.actions;
export const {selectSort, selectFilters, selectActiveFilterCount, selectBoardScope, selectMoves} =
  reviewSlice.selectors;
