export const emergency = {
    button: 'SOS: emergency',
    overline: 'Mountain rescue',
    title: 'Emergency',
    position: {
        title: 'Your position',
        accuracy: 'Accuracy',
        age: 'Measured',
        at: 'At {{name}}',
        near: '{{displacement}} of {{name}}',
        noFix: 'Call anyway. Say where you started, where you were heading, the trail colour and the last signpost you passed.',
        lastOnRoute: 'On {{date}} at {{time}} you were between {{from}} and {{to}}.',
        copy: 'Copy',
        copied: 'Position copied',
        share: 'Share',
        failed: 'That did not work. Read the position from the screen.',
        text: 'My position: {{coordinates}} (±{{accuracy}}, {{time}})',
    },
    call: 'Call {{number}}',
    likelySide: 'Likely your side',
    service: {
        PL: { name: 'Poland: TOPR', note: 'Rescue is free of charge.' },
        SK: {
            name: 'Slovakia: HZS',
            note: 'If 18\u00a0300 does not connect from a foreign SIM, call 112. Rescue is charged, so insurance is advised.',
        },
    },
    callFailed: {
        title: 'Could not start the call',
        message: 'Dial this number by hand, on this phone or another.',
    },
    links: {
        title: 'Conditions and avalanches',
        note: 'Official pages. They need a connection.',
        conditions: 'Trail conditions',
        avalanches: 'Avalanche report',
    },
    privacy: 'Your position leaves this phone only when you copy or share it.',
};
