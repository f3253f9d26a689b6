export const planning = {
    enter: 'Plan a route',
    exit: 'Stop planning',
    unknownPoint: 'Point no longer on the map',
    banner: {
        start: 'Pick a start point',
        destination: 'Pick a destination',
        next: 'Pick the next point',
        full: 'All {{limit}} stops are picked',
        insert: 'Pick a stop before {{name}}',
        undo: 'Undo last stop',
    },
    error: {
        noTrail: 'No trail connects these points',
        showPoint: 'Details',
        tooManyPoints: 'A route can have at most {{limit}} stops',
    },
    edit: {
        added: 'Added {{name}}',
        removed: 'Removed {{name}}',
        removedSeveral_one: 'Removed {{count}} stop',
        removedSeveral_other: 'Removed {{count}} stops',
        moved: 'Moved {{name}}',
        reversed: 'Route reversed',
        returnAdded: 'Way back added',
        sectionAvoided: 'Section avoided',
        sectionAllowed: 'Section allowed again',
        optionsChanged: 'Trip options changed',
    },
    discard: {
        exitTitle: 'Discard this route?',
        replaceTitle: 'Replace your route?',
        message: 'The route you are planning is not saved.',
        saveFirst: 'Save it first',
    },
    summary: {
        announcement: 'Route updated. {{figures}}',
        newRoute: 'New route',
        hint: 'Tap a point on the map',
        startPoint: 'Starting from',
        options: 'Options',
        start: 'Start',
        switchGoal: 'Switch route. {{goal}}: {{figures}}',
        notices: 'Before you go',
    },
    activeOption: {
        label: 'Active options: {{options}}',
        maxDifficulty: 'Max. difficulty {{level}}',
        avoided: 'Avoiding {{number}}',
        pace: 'Time {{percent}}%',
    },
    blocked: {
        title: 'Your options block this route',
        noTrail: 'There is no marked way for {{leg}}. Change the stops in Trip options.',
        leg: 'No way found for {{leg}}.',
        maxDifficulty: 'The route needs difficulty {{required}}, and your limit is\u00a0{{limit}}.',
        avoidedSections: 'The route needs sections that you avoid:\n{{sections}}',
        raiseLimit: 'Allow difficulty\u00a0{{level}}',
        allowSections: 'Stop avoiding',
        liftBoth: 'Allow both',
    },
    notice: {
        moreSections: 'and {{number}} more',
        planForDate: 'Plan for {{date}}',
        closed: {
            title: 'Seasonally closed section',
            message: 'Closed {{period}}:\n{{sections}}',
        },
        difficult: {
            chains: {
                title: 'Chains and rock',
                short: 'Chains',
                message: 'Steep rock that needs sure feet and a head for heights:\n{{sections}}',
            },
            scrambling: {
                title: 'Steep scrambling',
                short: 'Scrambling',
                message:
                    'Steep rock that needs your hands and a head for heights. Do not count on chains:\n{{sections}}',
            },
            exposure: { title: 'Exposed terrain', short: 'Exposed' },
            action: 'Find an easier way',
        },
        winter: {
            title: 'Winter conditions',
            short: 'Winter',
            message:
                'The route goes above {{elevation}}. From November to May, expect snow, ice and avalanches, and longer times than listed. Check the TOPR or HZS avalanche report.',
        },
    },
    daylight: {
        finish: 'With {{percent}}% added for breaks, you finish at {{end}}. Sunset is at {{sunset}}.',
        enoughDaylight: {
            title: 'Ends {{duration}} before sunset',
            message: 'Weather, queues and tiredness can use up that margin.',
        },
        startsBeforeSunrise: {
            title: 'Starts before sunrise',
            short: 'Dark start',
            message: 'The sun rises at {{sunrise}}. Take a headlamp.',
        },
        endsLate: {
            afterSunset: 'Ends after sunset',
            afterSunsetShort: 'After sunset',
            nearSunset: 'Ends close to sunset',
            nearSunsetShort: 'Near sunset',
            message: 'Start by {{time}} to keep an hour of daylight in reserve.',
            action: 'Start at {{time}}',
            passedMessage: 'To keep an hour of daylight in reserve, you had to start by {{time}}.',
            tomorrowAction: 'Start tomorrow at {{time}}',
        },
        tooLate: {
            short: 'Too late',
            message:
                'If you start now and add {{percent}}% for breaks, you finish within an hour of sunset or after it.',
            action: 'Plan for tomorrow',
        },
        exceedsDaylight: {
            title: 'Too long for daylight',
            short: 'Day too short',
            message:
                'With {{percent}}% added for breaks, the route takes {{duration}}. The day has {{daylight}} of light, which leaves less than an hour in reserve.',
            huts: 'Huts on the way: {{huts}}.',
            noHuts: 'There is no hut on the way. Shorten the route.',
        },
    },
    detour: {
        title: {
            oneWay: 'One-way detour',
            closure: 'Closure detour',
            maxDifficulty: 'Easier detour',
            avoidedSections: 'Avoided section detour',
        },
        short: {
            oneWay: 'One-way',
            closure: 'Closure',
            maxDifficulty: 'Easier',
            avoidedSections: 'Avoided',
        },
        reason: {
            oneWay: 'Open only in the other direction:\n{{sections}}',
            maxDifficulty: 'Above your difficulty limit:\n{{sections}}',
            avoidedSections: 'Avoided at your request:\n{{sections}}',
        },
        cost: 'The route goes around: {{time}}, {{distance}}.',
        removeLimit: 'Remove the limit',
    },
};
