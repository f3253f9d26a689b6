export const routeDetail = {
    overline: 'Route · {{date}}',
    hikeOverline: 'Hike in progress',
    tab: { listing: 'Sections', profile: 'Profile' },
    empty: {
        title: 'No route to show',
        message: 'Change the stops or the trip options to get a route.',
    },
    listing: {
        fromTo: '{{from}} to {{to}}',
        waypoint: 'Stop {{number}}',
        midSection: 'Start on the trail',
        arrival: 'arrival at {{time}}',
        walked: 'Walked',
        rowHint: 'Opens the profile of this section',
        scheduleNote: 'Arrival times are in Tatra time and allow {{percent}}% for breaks.',
        timesNote: 'Walking times exclude breaks and assume summer conditions.',
        estimateNote: '≈ marks a time estimated from distance and height.',
        paceNote: 'They are set to your pace: {{percent}}% of the usual time.',
    },
    position: { current: 'You are here', lastKnown: 'Last known position' },
    tag: {
        chains: 'Chains',
        closure: 'Closed {{period}}',
        oneWay: 'One-way',
        forbidden: 'One-way: no entry this way',
    },
    profile: {
        lowest: 'Lowest',
        highest: 'Highest',
        gradient: 'Gradient',
        hint: 'Touch and hold the graph, then slide along it.',
        legend: { waypoint: 'Stop', chains: 'Section with chains' },
        summary:
            'Elevation profile over {{distance}}. Starts at {{start}} and ends at {{end}}. Highest point {{highest}}, after {{highestDistance}}. Ascent {{ascent}}, descent {{descent}}.',
        chainsSummary: 'Chains between {{from}} and {{to}}.',
    },
    section: {
        stepOverline: 'Section {{number}} of {{total}}',
        toward: 'To {{name}}',
        avoid: 'Avoid this section',
        report: 'Report wrong info',
    },
};
