export const places = {
    closeSheet: 'Close details',
    toggleSheet: 'Expand or collapse details',
    backToPoint: 'Back to {{name}}',
    startRoute: 'Start route here',
    addToRoute: 'Add to route',
    allowSection: 'Stop avoiding this section',
    trails: 'Trails from here',
    timeThere: 'Time there: {{time}}',
    timeBack: 'Time back: {{time}}',
    shortTimeBack: 'back {{time}}',
    offTrail: {
        title: 'No marked trail leads here',
        message: 'Routes follow trails, so they cannot include this place.',
        nearest: 'Nearest point on a trail',
        distance: 'It is {{distance}} away in a straight line, which is not a walking route.',
    },
    description: {
        sentence: '{{type}} {{side}}.',
        sentenceWithLandmark: '{{type}} {{side}}, {{distance}} {{direction}} of {{landmark}}.',
        side: { PL: 'in Poland', SK: 'in Slovakia', border: 'on the Polish-Slovak border' },
    },
};
