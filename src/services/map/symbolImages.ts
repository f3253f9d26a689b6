import type { SymbolName } from '../../domain/map/symbols';

/** Asset module ids. `npm run build:symbols` draws the images. */
export const SYMBOL_IMAGES: Record<SymbolName, number> = {
    chains: require('../../../assets/symbols/chains.png'),
    hut: require('../../../assets/symbols/hut.png'),
    junction: require('../../../assets/symbols/junction.png'),
    lake: require('../../../assets/symbols/lake.png'),
    location: require('../../../assets/symbols/location.png'),
    oneWay: require('../../../assets/symbols/oneWay.png'),
    pass: require('../../../assets/symbols/pass.png'),
    peak: require('../../../assets/symbols/peak.png'),
    routeArrow: require('../../../assets/symbols/routeArrow.png'),
    selection: require('../../../assets/symbols/selection.png'),
    sight: require('../../../assets/symbols/sight.png'),
    staleLocation: require('../../../assets/symbols/staleLocation.png'),
    trailhead: require('../../../assets/symbols/trailhead.png'),
};
