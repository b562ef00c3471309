import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {isRefusal} from '../api/errors';
import {api, type ApplicationCard, type Stage} from '../api/generated';
import {sessionEnded} from '../session/sessionSlice';

export const UNDO_TIMEOUT_MS = 5000;

export interface UndoableChange {
  changeId: string;
  /** The card as it was before the change. */
  card: ApplicationCard;
  stage: Stage;
  expiresAt: number;
  /** Lets the pass reasons extend the bar upwards, so that they do not hide the next card. */
  canCoverHeader?: boolean;
}

interface UndoState {
  change: UndoableChange | null;
}

const initialState: UndoState = {change: null};

function closeChange(state: UndoState, changeId: string): void {
  if (state.change?.changeId === changeId) {
    state.change = null;
  }
}

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    undoOffered(state, action: PayloadAction<UndoableChange>) {
      state.change = action.payload;
    },
    undoClosed: (state, {payload: changeId}: PayloadAction<string>) => closeChange(state, changeId),
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
    builder.addMatcher(api.endpoints.updateStage.matchRejected, (state, {payload, meta}) => {
      if (isRefusal(payload)) {
        closeChange(state, meta.arg.originalArgs.stageUpdate.changeId);
      }
    });
  },
  selectors: {selectUndoableChange: state => state.change},
});

export const {undoOffered, undoClosed} = undoSlice.actions;
export const {selectUndoableChange} = undoSlice.selectors;
