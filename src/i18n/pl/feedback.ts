export const feedback = {
    title: 'Uwagi',
    overline: 'Pomóż ulepszyć Limbę',
    categoryLabel: 'Kategoria',
    category: {
        suggestion: 'Sugestia',
        error: 'Usterka',
        wrong_information: 'Błędne dane',
    },
    placeholder: {
        suggestion: 'Czego brakuje Ci w Limbie?',
        error: 'Co nie zadziałało i w jakiej sytuacji?',
        wrong_information: 'Co się nie zgadza i jak powinno być?',
    },
    message: {
        label: 'Wiadomość',
        tooShort: 'Wpisz co najmniej {{limit}} znaków',
    },
    attachment: {
        point: 'Dotyczy miejsca',
        section: 'Dotyczy odcinka',
        remove: 'Usuń ze zgłoszenia: {{name}}',
    },
    send: 'Wyślij',
    privacy:
        'Limba wysyła ten formularz, czas zgłoszenia oraz wersję aplikacji i danych. Nie wysyła nazwiska, pozycji ani adresu zwrotnego, więc nie możemy odpisać.',
    offline: {
        title: 'Brak połączenia',
        message: 'Limba wyśle zgłoszenie przy następnym uruchomieniu z internetem.',
    },
    queueFull: {
        title: 'Za dużo niewysłanych zgłoszeń',
        message: 'Limba przechowuje ich najwyżej {{limit}}. Wyślij lub usuń jedno z listy poniżej.',
    },
    outcome: {
        sent: 'Wysłano zgłoszenie. Dziękujemy!',
        offline: 'Zapisano zgłoszenie w telefonie. Zostanie wysłane później.',
        queued: 'Nie udało się wysłać zgłoszenia. Jest zapisane, Limba spróbuje ponownie.',
        failed: 'Nie udało się wysłać zgłoszenia. Możesz je wysłać ponownie później.',
    },
    lastRetryFailed: 'Nie udało się wysłać zgłoszenia. Otwórz „Uwagi”, aby wysłać je ponownie.',
    list: {
        title: 'Twoje zgłoszenia',
        empty: 'Tu zobaczysz swoje zgłoszenia i ich status.',
        unreadable: 'Nie udało się otworzyć zgłoszeń. Niczego nie usunięto.',
        showMore: 'Pokaż więcej',
        showLess: 'Pokaż mniej',
    },
    status: { queued: 'W kolejce', sending: 'Wysyłanie…', sent: 'Wysłano', failed: 'Nie wysłano' },
    statusDetail: {
        queued: 'Zostanie wysłane przy następnym uruchomieniu Limby z internetem.',
        retrying:
            'Próba {{failureCount}} z {{limit}} nie powiodła się. Limba ponowi ją przy następnym uruchomieniu.',
        failed: 'Nie wysłano po {{limit}} próbach. Wyślij ponownie, gdy będzie dobry zasięg.',
    },
    sendNow: 'Wyślij teraz',
    sendAgain: 'Wyślij ponownie',
    delete: {
        label: 'Usuń zgłoszenie z {{date}}',
        title: 'Usunąć to zgłoszenie?',
        message: 'Nie zostało jeszcze wysłane. Nie można tego cofnąć.',
        done: 'Usunięto zgłoszenie z telefonu',
    },
    discard: {
        title: 'Odrzucić zgłoszenie?',
        message: 'Wpisany tekst nie został wysłany.',
    },
};
