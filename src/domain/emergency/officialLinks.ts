import type { Country } from '../network/types';

export const LINK_TOPICS = ['conditions', 'avalanches'] as const;

export const OFFICIAL_LINKS: Record<Country, Record<(typeof LINK_TOPICS)[number], string>> = {
    PL: {
        conditions: 'https://tpn.gov.pl/komunikat-turystyczny',
        avalanches: 'https://lawiny.topr.pl/',
    },
    SK: { conditions: 'https://www.hzs.sk/', avalanches: 'https://www.laviny.sk/' },
};
