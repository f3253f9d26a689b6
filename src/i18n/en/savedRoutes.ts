export const savedRoutes = {
    title: 'Saved routes',
    overline: 'On this phone',
    routeCount_one: '{{count}} route on this phone',
    routeCount_other: '{{count}} routes on this phone',
    empty: {
        title: 'No saved routes yet',
        message: 'Plan a route and save it. It will open here even with no signal.',
        ideas: 'Browse hike ideas',
    },
    unreadable: {
        title: 'Could not open your routes',
        message: 'The phone did not let Limba read them. Nothing was deleted.',
    },
    card: {
        saved: 'Saved {{date}}',
        menu: 'Actions for {{name}}',
    },
    failure: {
        missingPoint: 'A point is no longer on the map',
        message: 'Open the route to fix it.',
    },
    menu: { open: 'Open on the map', startHike: 'Start hike', rename: 'Rename' },
    name: {
        label: 'Route name',
        blank: 'Enter a name',
    },
    save: {
        title: 'Save route',
        updateMessage: 'Update “{{name}}”, or keep it and save a new route.',
        update: 'Update',
        saveAsNew: 'Save as new',
        done: 'Route saved',
    },
    rename: { title: 'Rename route', done: 'Route renamed' },
    delete: {
        title: 'Delete this route?',
        message: '“{{name}}” will be deleted from this phone. This cannot be undone.',
        done: 'Route deleted',
    },
    writeError: {
        title: 'Not saved',
        tooManyRoutes: 'Limba keeps at most {{limit}} routes. Delete some and try again.',
        routesTooLarge:
            'Saved routes can take up at most {{megabytes}}\u00a0MB. Delete some and try again.',
        writeFailed: 'The phone’s storage is full or unavailable. Your saved routes are unchanged.',
    },
};
