export const feedback = {
    title: 'Feedback',
    overline: 'Help make Limba better',
    categoryLabel: 'Category',
    category: {
        suggestion: 'Suggestion',
        error: 'Error',
        wrong_information: 'Wrong information',
    },
    placeholder: {
        suggestion: 'What would make Limba more useful to you?',
        error: 'What did you do, and what went wrong?',
        wrong_information: 'What is wrong, and what should it say?',
    },
    message: {
        label: 'Message',
        tooShort: 'Write at least {{limit}} characters',
    },
    attachment: {
        point: 'About this place',
        section: 'About this section',
        remove: 'Remove attachment: {{name}}',
    },
    send: 'Send',
    privacy:
        'Limba sends this form, the time, and the app and data versions. It sends no name, position or reply address, so we cannot write back.',
    offline: {
        title: 'You are offline',
        message: 'Your message will be sent the next time Limba starts with a connection.',
    },
    queueFull: {
        title: 'Too many unsent messages',
        message: 'Limba keeps up to {{limit}}. Send or delete one below, then send this one.',
    },
    outcome: {
        sent: 'Message sent. Thank you!',
        offline: 'Message saved on this phone, to be sent later.',
        queued: 'Could not send your message. It is saved, and Limba will try again.',
        failed: 'Could not send your message. You can send it again later.',
    },
    lastRetryFailed: 'Could not send your message. Open Feedback to send it again.',
    list: {
        title: 'Your messages',
        empty: 'What you send appears here, with its status.',
        unreadable: 'Could not open your messages. Nothing was deleted.',
        showMore: 'Show more',
        showLess: 'Show less',
    },
    status: { queued: 'Queued', sending: 'Sending…', sent: 'Sent', failed: 'Failed' },
    statusDetail: {
        queued: 'Will be sent the next time Limba starts with a connection.',
        retrying:
            'Attempt {{failureCount}} of {{limit}} failed. Limba will try again the next time it starts.',
        failed: 'Not sent after {{limit}} attempts. Send it again when you have a good signal.',
    },
    sendNow: 'Send now',
    sendAgain: 'Send again',
    delete: {
        label: 'Delete message of {{date}}',
        title: 'Delete this message?',
        message: 'It has not been sent yet. This cannot be undone.',
        done: 'Message deleted from this phone',
    },
    discard: {
        title: 'Discard your message?',
        message: 'What you wrote has not been sent.',
    },
};
