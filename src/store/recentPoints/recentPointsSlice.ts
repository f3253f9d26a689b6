import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_RECENT_POINT_COUNT = 8;

interface RecentPointsState {
    /** The most recent first. */
    pointIds: string[];
}

function createState(pointIds: string[]): RecentPointsState {
    return { pointIds: [...new Set(pointIds)].slice(0, MAX_RECENT_POINT_COUNT) };
}

export const recentPointsSlice = createSlice({
    name: 'recentPoints',
    initialState: createState([]),
    reducers: {
        recentPointAdded: (state, { payload: pointId }: PayloadAction<string>) =>
            createState([pointId, ...state.pointIds]),
        recentPointsRestored: (_state, { payload: pointIds }: PayloadAction<string[]>) =>
            createState(pointIds),
        recentPointsCleared: () => createState([]),
    },
    selectors: {
        selectRecentPointIds: (state) => state.pointIds,
    },
});

export const { recentPointAdded, recentPointsRestored, recentPointsCleared } =
    recentPointsSlice.actions;
export const { selectRecentPointIds } = recentPointsSlice.selectors;
