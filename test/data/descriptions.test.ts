import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';

const network = loadBundledNetwork();

function isDescribed(point) {
    return Boolean(point.description && point.descriptionPl && point.descriptionSk);
}

describe('descriptions of the bundled network', () => {
    it('describes at least 170 points in all three languages', () => {
        expect(network.points.filter(isDescribed).length).toBeGreaterThanOrEqual(170);
    });

    it('describes every hut', () => {
        const undescribedHuts = network.points.filter(
            (point) => point.type === 'hut' && !isDescribed(point),
        );

        expect(undescribedHuts.map((point) => point.id)).toEqual([]);
    });

    it('states no elevation, which could contradict elevationM', () => {
        const texts = network.points
            .filter(isDescribed)
            .flatMap((point) => [point.description, point.descriptionPl, point.descriptionSk]);

        expect(texts.filter((text) => /\d ?m\b/.test(text))).toEqual([]);
    });

    it('gives the recommended direction over Bystrá lávka', () => {
        expect(getPoint(network, 'bystra-lavka').description).toContain(
            'up Mlynická dolina and down Furkotská dolina',
        );
    });
});
