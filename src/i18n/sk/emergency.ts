export const emergency = {
    button: 'SOS: privolať pomoc',
    overline: 'Horská záchrana',
    title: 'Privolať pomoc',
    position: {
        title: 'Vaša poloha',
        accuracy: 'Presnosť',
        age: 'Zmerané',
        at: 'Na mieste {{name}}',
        near: '{{displacement}} od miesta {{name}}',
        noFix: 'Volajte aj tak. Povedzte, odkiaľ a kam idete, akú farbu má značka a ktorý smerovník ste minuli naposledy.',
        lastOnRoute: 'Naposledy na trase {{date}} o {{time}}: úsek {{from}} – {{to}}.',
        copy: 'Kopírovať',
        copied: 'Poloha je skopírovaná',
        share: 'Poslať',
        failed: 'Nepodarilo sa. Prečítajte polohu z obrazovky.',
        text: 'Moja poloha: {{coordinates}} (±{{accuracy}}, {{time}})',
    },
    call: 'Volať {{number}}',
    likelySide: 'Zrejme vaša strana',
    service: {
        PL: { name: 'Poľsko: TOPR', note: 'Záchrana je bezplatná.' },
        SK: {
            name: 'Slovensko: HZS',
            note: 'Ak sa na 18\u00a0300 zo zahraničnej SIM karty nedovoláte, volajte 112. Zásah je spoplatnený, preto sa odporúča poistenie.',
        },
    },
    callFailed: {
        title: 'Hovor sa nepodarilo začať',
        message: 'Vytočte toto číslo ručne, na tomto alebo inom telefóne.',
    },
    links: {
        title: 'Podmienky a lavíny',
        note: 'Oficiálne stránky. Vyžadujú internet.',
        conditions: 'Podmienky na chodníkoch',
        avalanches: 'Lavínová situácia',
    },
    privacy: 'Poloha opustí tento telefón, len keď ju skopírujete alebo pošlete.',
};
