export const savedRoutes = {
    title: 'Uložené trasy',
    overline: 'V tomto telefóne',
    routeCount_one: '{{count}} trasa v tomto telefóne',
    routeCount_few: '{{count}} trasy v tomto telefóne',
    routeCount_many: '{{count}} trasy v tomto telefóne',
    routeCount_other: '{{count}} trás v tomto telefóne',
    empty: {
        title: 'Zatiaľ nemáte uložené trasy',
        message: 'Naplánujte si trasu a uložte ju. Otvoríte ju tu aj bez signálu.',
        ideas: 'Pozrieť tipy na túry',
    },
    unreadable: {
        title: 'Trasy sa nepodarilo otvoriť',
        message: 'Telefón ich nedovolil načítať. Nič sa nevymazalo.',
    },
    card: {
        saved: 'Uložené {{date}}',
        menu: 'Ponuka trasy: {{name}}',
    },
    failure: {
        missingPoint: 'Jeden z bodov už nie je na mape',
        message: 'Otvorte trasu a opravte ju.',
    },
    menu: { open: 'Otvoriť na mape', startHike: 'Začať túru', rename: 'Premenovať' },
    name: {
        label: 'Názov trasy',
        blank: 'Zadajte názov',
    },
    save: {
        title: 'Uložiť trasu',
        updateMessage: 'Aktualizujte trasu „{{name}}“ alebo ju ponechajte a uložte novú.',
        update: 'Aktualizovať',
        saveAsNew: 'Uložiť ako novú',
        done: 'Trasa je uložená',
    },
    rename: { title: 'Premenovať trasu', done: 'Trasa je premenovaná' },
    delete: {
        title: 'Vymazať túto trasu?',
        message: 'Trasa „{{name}}“ sa vymaže z telefónu. Nedá sa to vrátiť späť.',
        done: 'Trasa je vymazaná',
    },
    writeError: {
        title: 'Neuložené',
        tooManyRoutes: 'Limba uchová najviac {{limit}} trás. Niektoré vymažte a skúste to znova.',
        routesTooLarge:
            'Uložené trasy môžu zaberať najviac {{megabytes}}\u00a0MB. Niektoré vymažte a skúste to znova.',
        writeFailed: 'Úložisko telefónu je plné alebo nedostupné. Uložené trasy sa nezmenili.',
    },
};
