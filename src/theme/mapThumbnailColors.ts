import type { MapMode } from '../domain/map/mapMode';

type ThumbnailLayer = 'ground' | 'forest' | 'denseForest' | 'rock' | 'shade' | 'contour' | 'lake';

/** The same in both themes, as the map is. */
export const MAP_THUMBNAIL_COLORS: Record<MapMode, Record<ThumbnailLayer, string>> = {
    trail: {
        ground: '#F8F6F0',
        forest: '#D5EBCB',
        denseForest: 'none',
        rock: 'none',
        shade: 'none',
        contour: 'none',
        lake: '#A5D4F0',
    },
    terrain: {
        ground: '#E6E7C3',
        forest: '#BCD5A2',
        denseForest: '#A3C48E',
        rock: '#EFE9DD',
        shade: '#5B647538',
        contour: '#B08F62',
        lake: '#8CC4E3',
    },
    satellite: {
        ground: '#5A6B42',
        forest: '#2F4A2D',
        denseForest: '#213823',
        rock: '#8D8C82',
        shade: '#10161C66',
        contour: 'none',
        lake: '#12384A',
    },
};
