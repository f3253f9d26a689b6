export const location = {
    button: 'Show my location',
    openSettings: 'Open settings',
    dismiss: 'Hide location message',
    status: {
        undetermined: {
            title: 'Position unknown',
            message: 'Tap the location button so that Limba can see where you are.',
        },
        denied: {
            title: 'No access to your location',
            message: 'Allow it in settings to see where you are. Everything else works without it.',
        },
        servicesOff: {
            title: 'Location is switched off',
            message: 'Switch it on in your phone’s settings. It needs no mobile signal.',
        },
        approximate: {
            title: 'Location is only approximate',
            message:
                'It cannot tell which trail you are on. Switch on precise location in settings.',
        },
        waiting: {
            title: 'Waiting for GPS',
            message: 'With no signal this can take a few minutes. Open sky helps.',
        },
        stale: {
            title: 'Last position: {{age}}',
            message: 'Waiting for GPS. You may have moved since then.',
        },
        outsideTatras: {
            title: 'You are outside the Tatras',
            message: 'The map stays on the mountains, so you can carry on planning.',
        },
        inaccurate: {
            title: 'Weak GPS: ±{{accuracy}}',
            message: 'Too rough to tell where you are on the trail. Open sky helps.',
        },
    },
    age: { now: 'just now', minutes: '{{minutes}} min ago', hours: '{{duration}} ago' },
    displacement: '{{distance}} {{direction}}',
    direction: {
        n: 'north',
        ne: 'north-east',
        e: 'east',
        se: 'south-east',
        s: 'south',
        sw: 'south-west',
        w: 'west',
        nw: 'north-west',
    },
};
