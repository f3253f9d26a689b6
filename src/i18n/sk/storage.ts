export const storage = {
    entry: {
        settings: 'nastavenia',
        routes: 'uložené trasy',
        plan: 'plánovaná trasa',
        recentPoints: 'nedávne miesta',
        feedback: 'vaše podnety',
        hike: 'aktuálna túra',
    },
    recovered: {
        title: 'Časť údajov bola poškodená',
        message:
            'Údaje, ktoré sa nepodarilo úplne načítať: {{entries}}. Limba načítala, čo sa dalo, a kópiu poškodených údajov ponechala v telefóne.',
    },
    unreadable: {
        title: 'Údaje sa nepodarilo otvoriť',
        message:
            'Údaje, ktoré telefón nedovolil načítať: {{entries}}. Nič sa nevymazalo. Zmeny v týchto údajoch nemožno uložiť, kým sa neotvoria.',
        reset: 'Vymazať tieto údaje',
        later: 'Teraz nie',
    },
    reset: {
        title: 'Vymazať tieto údaje?',
        message: 'Tieto údaje sa natrvalo vymažú: {{entries}}.',
        confirm: 'Vymazať',
    },
    writeFailed: 'Neuložené: {{entry}}. Skontrolujte voľné miesto v telefóne.',
};
