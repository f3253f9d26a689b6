import { createSlice } from '@reduxjs/toolkit';

export const recentPointsSlice = createSlice({
    name: 'recentPoints',
    initialState: {},
    reducers: {},
});
