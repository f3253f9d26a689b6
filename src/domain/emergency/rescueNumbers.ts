import type { Country } from '../network/types';

/** TOPR in Poland and HZS in Slovakia, grouped for display, the preferred number first. */
export const RESCUE_NUMBERS: Record<Country, readonly string[]> = {
    PL: ['+48 601 100 300', '985'],
    SK: ['18 300'],
};

/** The contact number on hzs.sk, for a caller abroad, who cannot dial the Slovak short code. */
export const HZS_INTERNATIONAL_NUMBER = '+421 52 787 77 11';

export const GENERAL_EMERGENCY_NUMBER = '112';
