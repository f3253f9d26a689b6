export const map = {
    label: 'Trail map of the Tatras',
    attribution: '© OpenStreetMap contributors',
    scale: 'Scale: {{distance}}',
    offline: 'Map background unavailable offline',
    relief: {
        installing: 'Preparing the offline map… {{percent}}%',
        insufficientStorage: 'No space for the offline map. Free up some storage.',
        unknown: 'Could not prepare the offline map.',
    },
};
