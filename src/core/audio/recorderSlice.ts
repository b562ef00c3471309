import {createSlice} from '@reduxjs/toolkit';

export const recorderSlice = createSlice({name: 'recorder', initialState: {}, reducers: {}});
