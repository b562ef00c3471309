import {createSlice} from '@reduxjs/toolkit';

export const reviewSlice = createSlice({name: 'review', initialState: {}, reducers: {}});
