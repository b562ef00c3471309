import type {Store, ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {createRootReducer} from './rootReducer';
import type {AppServices} from './services';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {dispatch: AppDispatch};
