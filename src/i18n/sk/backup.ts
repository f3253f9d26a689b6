export const backup = {
    title: 'Záloha a obnova',
    overline: 'Vaše trasy v jednom súbore',
    footnote:
        'Limba nevyžaduje účet a trasy nikam neodosiela. Záloha sa dostane len tam, kam ju pošlete. Obsahuje trasy s možnosťami túry, ale nie nastavenia aplikácie.',
    export: {
        title: 'Vytvoriť zálohu',
        noRoutes: 'Žiadne trasy na zálohovanie',
        message: 'Súbor si odložte do cloudu alebo ho pošlite do iného telefónu.',
        action: 'Exportovať',
        failed: 'Súbor zálohy sa nepodarilo vytvoriť. Skontrolujte voľné miesto v telefóne.',
    },
    import: {
        title: 'Obnoviť trasy',
        subtitle: 'Zo súboru zálohy',
        message: 'Skôr než sa niečo zmení, uvidíte, čo súbor obsahuje.',
        action: 'Importovať',
        pickAnother: 'Vybrať iný súbor',
    },
    preview: {
        title: 'Import trás',
        noUsableRoutes: 'Žiadne trasy na import',
        date: 'Záloha zo dňa {{date}}',
        usable: 'Na import',
        skipped: 'Vynechané',
        saved: 'V telefóne',
        skippedReason: 'Trasy s bodom, ktorý nie je na tejto mape, sa vynechajú.',
    },
    merge: { action: 'Zlúčiť', explanation: '„Zlúčiť“ pridá tieto trasy k vašim.' },
    replace: {
        explanation: '„Nahradiť“ najprv vymaže vaše trasy.',
        title: 'Nahradiť uložené trasy?',
        message_one: 'Trasa uložená v tomto telefóne sa vymaže. Nedá sa to vrátiť späť.',
        message_few: '{{count}} trasy uložené v tomto telefóne sa vymažú. Nedá sa to vrátiť späť.',
        message_many:
            '{{count}} trasy uloženej v tomto telefóne sa vymaže. Nedá sa to vrátiť späť.',
        message_other:
            '{{count}} trás uložených v tomto telefóne sa vymaže. Nedá sa to vrátiť späť.',
        noSavedRoutes: 'V telefóne budú len trasy zo zálohy.',
        confirm: 'Nahradiť trasy',
    },
    limit: {
        mergeTitle: 'Na zlúčenie nie je miesto',
        importTitle: 'Na túto zálohu nie je miesto',
        tooManyRoutes: 'Limba uchová najviac {{limit}} trás.',
        routesTooLarge: 'Uložené trasy môžu zaberať najviac {{megabytes}}\u00a0MB.',
    },
    result: {
        imported_one: 'Importovala sa {{count}} trasa.',
        imported_few: 'Importovali sa {{count}} trasy.',
        imported_many: 'Importovalo sa {{count}} trasy.',
        imported_other: 'Importovalo sa {{count}} trás.',
        skipped_one: 'Vynechala sa {{count}} trasa s bodom mimo tejto mapy.',
        skipped_few: 'Vynechali sa {{count}} trasy s bodmi mimo tejto mapy.',
        skipped_many: 'Vynechalo sa {{count}} trasy s bodmi mimo tejto mapy.',
        skipped_other: 'Vynechalo sa {{count}} trás s bodmi mimo tejto mapy.',
    },
    invalid: {
        title: 'Neplatná záloha',
        tooLarge: 'Súbor má viac ako {{megabytes}}\u00a0MB, čo je na zálohu priveľa.',
        unreadable:
            'Súbor sa nedá otvoriť alebo nie je textom v UTF-8. Ak je v cloude, najprv ho stiahnite.',
        empty: 'Súbor je prázdny.',
        notUtf8:
            'Súbor nie je textom v UTF-8. Ak ste zálohu uložili v editore, napríklad v Poznámkovom bloku, uložte ju znova s kódovaním UTF-8, nie UTF-16 ani ANSI.',
        malformed: 'Súbor je neúplný alebo poškodený: nie je to platný JSON.',
        otherFormat: 'Toto je iný druh súboru. Vyberte súbor vytvorený tlačidlom „Exportovať“.',
        newerVersion:
            'Záloha má formát verzie {{version}}, ktorý vyžaduje novšiu Limbu. Aktualizujte aplikáciu a skúste to znova.',
        tooManyRoutes:
            'Súbor obsahuje priveľa trás ({{routeCount}}). Limba ich uchová najviac {{limit}}.',
        invalidField: 'Pole „{{field}}“ chýba alebo má nesprávnu hodnotu.',
        invalidRoute:
            'V trase č. {{routeNumber}} pole „{{field}}“ chýba alebo má nesprávnu hodnotu.',
    },
};
