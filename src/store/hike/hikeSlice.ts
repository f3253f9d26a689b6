import { createSlice } from '@reduxjs/toolkit';

export const hikeSlice = createSlice({ name: 'hike', initialState: {}, reducers: {} });
export const selectIsHiking = (): boolean => false;
