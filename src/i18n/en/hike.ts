export const hike = {
    next: { onward: 'Then', announcement: 'Next point: {{name}}' },
    remaining: {
        time: 'Time left',
        arrival: 'Arrival {{time}}',
        beforeSunset: 'sunset {{time}}',
        nearSunset: 'near sunset ({{time}})',
        afterSunset: 'after sunset ({{time}})',
    },
    leg: { later: 'Switch to way back', earlier: 'Switch to way out' },
    offRoute: {
        title: 'Off route',
        message: 'The route is {{displacement}}.',
        notReached: 'Not on the route yet',
        replan: 'Replan from here',
    },
    wrongWay: { title: 'Wrong way', message: 'The route runs in the opposite direction.' },
    obsolete: {
        title: 'Your hike cannot continue',
        message:
            'An update changed a trail on its route. Check the route, then start the hike again.',
    },
    closedAhead: 'Closure ahead',
    stop: {
        button: 'End hike',
        title: 'End this hike?',
        message: 'Limba stops following your progress along the route.',
        confirm: 'End',
    },
    finish: { title: 'You have arrived', done: 'Done' },
    routeReplaced: 'You are following a new route',
    fromHere: {
        button: 'Routes from my position',
        routeHere: 'Take me there',
        title: 'From your position',
        hut: 'Quickest way to a hut',
        hutNote: 'A hut may be closed, or may have no beds.',
        trailhead: 'Quickest way to a trailhead',
        plan: 'Through your planned stops',
        point: 'To the chosen point',
        remainingStops: 'Through the remaining stops',
        finish: 'Straight to the finish',
        easier: 'Easier way',
        start: 'Start the hike to {{name}}',
        alreadyThere: 'You are already there.',
        noPath: 'No trail leads there from here.',
        detour: {
            closure: 'A seasonal closure adds {{duration}}',
            oneWay: 'A one-way trail adds {{duration}}',
        },
        constraintsIgnored: 'Outside your trip options',
        offTrail: {
            title: 'You are not on a marked trail',
            message:
                'The nearest one is {{displacement}}. Times count from there. The ground in between may be impassable.',
        },
        noTrail: {
            title: 'No marked trail nearby',
            message: 'There is none within {{distance}} of you, so Limba cannot plan from here.',
        },
    },
};
