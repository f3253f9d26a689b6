export const storage = {
    entry: {
        settings: 'your settings',
        routes: 'your saved routes',
        plan: 'the route being planned',
        recentPoints: 'your recent places',
        feedback: 'your feedback',
        hike: 'the current hike',
    },
    recovered: {
        title: 'Some data was damaged',
        message:
            'Limba could not fully read {{entries}}. It loaded what it could, and keeps a copy of the damaged data on this phone.',
    },
    unreadable: {
        title: 'Could not open your data',
        message:
            'The phone did not let Limba read {{entries}}. Nothing was deleted. Changes to this data cannot be saved until it opens.',
        reset: 'Reset this data',
        later: 'Not now',
    },
    reset: {
        title: 'Reset this data?',
        message: 'This deletes {{entries}}. It cannot be undone.',
        confirm: 'Reset',
    },
    writeFailed: 'Could not save {{entry}}. Check the free space on your phone.',
};
