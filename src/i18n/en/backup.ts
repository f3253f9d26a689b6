export const backup = {
    title: 'Backup & restore',
    overline: 'Your routes in one file',
    footnote:
        'Limba needs no account and uploads no routes. A backup goes only where you send it. It holds your routes with their trip options, but not your settings.',
    export: {
        title: 'Back up',
        noRoutes: 'No routes to back up',
        message: 'Keep the file in your cloud storage, or send it to another phone.',
        action: 'Export',
        failed: 'Could not create the backup file. Check the free space on your phone.',
    },
    import: {
        title: 'Restore',
        subtitle: 'From a backup file',
        message: 'You will see what the file holds before anything changes.',
        action: 'Import',
        pickAnother: 'Choose another file',
    },
    preview: {
        title: 'Import routes',
        noUsableRoutes: 'No routes to import',
        date: 'Backup from {{date}}',
        usable: 'To import',
        skipped: 'Skipped',
        saved: 'On phone',
        skippedReason: 'Routes with a point that is not on this map are skipped.',
    },
    merge: { action: 'Merge', explanation: 'Merge adds these routes to yours.' },
    replace: {
        explanation: 'Replace deletes your routes first.',
        title: 'Replace your saved routes?',
        message_one: 'The route saved on this phone will be deleted. This cannot be undone.',
        message_other:
            'The {{count}} routes saved on this phone will be deleted. This cannot be undone.',
        noSavedRoutes: 'Only the routes from the backup will be on this phone.',
        confirm: 'Replace routes',
    },
    limit: {
        mergeTitle: 'No room to merge',
        importTitle: 'No room for this backup',
        tooManyRoutes: 'Limba keeps at most {{limit}} routes.',
        routesTooLarge: 'Saved routes can take up at most {{megabytes}}\u00a0MB.',
    },
    result: {
        imported_one: 'Imported {{count}} route.',
        imported_other: 'Imported {{count}} routes.',
        skipped_one: 'Skipped {{count}} route with a point that is not on this map.',
        skipped_other: 'Skipped {{count}} routes with points that are not on this map.',
    },
    invalid: {
        title: 'Not a valid backup',
        tooLarge: 'The file is over {{megabytes}}\u00a0MB, which is too large for a backup.',
        unreadable:
            'The file could not be opened or is not UTF-8 text. If it is in cloud storage, download it first.',
        empty: 'The file is empty.',
        notUtf8:
            'The file is not UTF-8 text. If you saved a backup in an editor such as Notepad, save it again with the encoding UTF-8, not UTF-16 or ANSI.',
        malformed: 'The file is cut short or damaged: it is not valid JSON.',
        otherFormat: 'This is another kind of file. Choose one that was made with Export.',
        newerVersion:
            'The backup has format version {{version}}, which needs a newer Limba. Update the app and try again.',
        tooManyRoutes: 'The file has {{routeCount}} routes, and Limba keeps at most {{limit}}.',
        invalidField: 'The field “{{field}}” is missing or has a wrong value.',
        invalidRoute:
            'In route {{routeNumber}}, the field “{{field}}” is missing or has a wrong value.',
    },
};
