export const share = {
    title: 'Share route',
    gpx: { label: 'GPX track', detail: 'For a watch, a GPS unit or another map app' },
    text: {
        label: 'Hiking plan',
        detail: 'Times and rescue numbers to leave with someone at home',
    },
    failed: 'Could not share the route. Try again.',
    plan: {
        title: 'Hiking plan: {{name}}',
        date: 'Date: {{date}}',
        start: 'Start: {{time}}',
        finish: 'Expected finish: {{time}}',
        sunset: 'Sunset: {{time}}',
        arrivalHeading: 'Route, with arrival times:',
        elapsedHeading: 'Route, with walking time from the start:',
        rescueHeading: 'If I am not back or in touch as agreed, call mountain rescue:',
        poland: 'Poland (TOPR): {{numbers}}',
        slovakia: 'Slovakia (HZS): {{numbers}}',
        general: 'General emergency number: {{numbers}}',
    },
};
