export const feedback = {
    title: 'Spätná väzba',
    overline: 'Pomôžte zlepšiť Limbu',
    categoryLabel: 'Kategória',
    category: {
        suggestion: 'Návrh',
        error: 'Chyba',
        wrong_information: 'Nesprávny údaj',
    },
    placeholder: {
        suggestion: 'Čo vám v Limbe chýba?',
        error: 'Čo nefungovalo a v akej situácii?',
        wrong_information: 'Čo nesedí a ako to má byť správne?',
    },
    message: {
        label: 'Správa',
        tooShort: 'Napíšte aspoň {{limit}} znakov',
    },
    attachment: {
        point: 'Týka sa miesta',
        section: 'Týka sa úseku',
        remove: 'Odobrať z podnetu: {{name}}',
    },
    send: 'Odoslať',
    privacy:
        'Limba odošle tento formulár, čas podnetu a verziu aplikácie a údajov. Neodosiela meno, polohu ani spiatočnú adresu, preto vám nemôžeme odpísať.',
    offline: {
        title: 'Bez pripojenia',
        message: 'Limba podnet odošle pri najbližšom spustení s internetom.',
    },
    queueFull: {
        title: 'Priveľa neodoslaných podnetov',
        message:
            'Limba ich uchová najviac {{limit}}. Odošlite alebo vymažte jeden zo zoznamu nižšie.',
    },
    outcome: {
        sent: 'Podnet je odoslaný. Ďakujeme!',
        offline: 'Podnet je uložený v telefóne. Odošle sa neskôr.',
        queued: 'Podnet sa nepodarilo odoslať. Je uložený a Limba to skúsi znova.',
        failed: 'Podnet sa nepodarilo odoslať. Neskôr ho môžete odoslať znova.',
    },
    lastRetryFailed: 'Podnet sa nepodarilo odoslať. Znova ho odošlete v časti „Spätná väzba“.',
    list: {
        title: 'Vaše podnety',
        empty: 'Tu uvidíte svoje podnety a ich stav.',
        unreadable: 'Podnety sa nepodarilo otvoriť. Nič sa nevymazalo.',
        showMore: 'Zobraziť viac',
        showLess: 'Zobraziť menej',
    },
    status: { queued: 'Čaká', sending: 'Odosiela sa…', sent: 'Odoslané', failed: 'Neodoslané' },
    statusDetail: {
        queued: 'Odošle sa pri najbližšom spustení Limby s internetom.',
        retrying:
            'Pokus {{failureCount}} z {{limit}} zlyhal. Limba to skúsi znova pri najbližšom spustení.',
        failed: 'Podnet sa neodoslal ani po {{limit}} pokusoch. Odošlite ho znova, keď budete mať dobrý signál.',
    },
    sendNow: 'Odoslať teraz',
    sendAgain: 'Odoslať znova',
    delete: {
        label: 'Vymazať podnet zo dňa {{date}}',
        title: 'Vymazať tento podnet?',
        message: 'Ešte nebol odoslaný. Nedá sa to vrátiť späť.',
        done: 'Podnet je vymazaný z telefónu',
    },
    discard: {
        title: 'Zahodiť podnet?',
        message: 'Napísaný text nebol odoslaný.',
    },
};
