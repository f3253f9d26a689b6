import { backupSlice } from './backup/backupSlice';
import { environmentSlice } from './environment/environmentSlice';
import { feedbackSlice } from './feedback/feedbackSlice';
import { hikeSlice } from './hike/hikeSlice';
import { ideasSlice } from './ideas/ideasSlice';
import { locationSlice } from './location/locationSlice';
import { mapSlice } from './map/mapSlice';
import { persistenceSlice } from './persistence/persistenceSlice';
import { planningSlice } from './planning/planningSlice';
import { recentPointsSlice } from './recentPoints/recentPointsSlice';
import { reliefSlice } from './relief/reliefSlice';
import { savedRoutesSlice } from './savedRoutes/savedRoutesSlice';
import { settingsSlice } from './settings/settingsSlice';
import { snackbarSlice } from './snackbar/snackbarSlice';

export const sliceReducers = {
    backup: backupSlice.reducer,
    environment: environmentSlice.reducer,
    feedback: feedbackSlice.reducer,
    hike: hikeSlice.reducer,
    ideas: ideasSlice.reducer,
    location: locationSlice.reducer,
    map: mapSlice.reducer,
    persistence: persistenceSlice.reducer,
    planning: planningSlice.reducer,
    recentPoints: recentPointsSlice.reducer,
    relief: reliefSlice.reducer,
    savedRoutes: savedRoutesSlice.reducer,
    settings: settingsSlice.reducer,
    snackbar: snackbarSlice.reducer,
};
