import { createPoint } from '../../../test/fixtures/network';
import { applyDescriptions } from './applyDescriptions';

const row = {
    point_id: 'hut',
    en: 'Hut.',
    pl: 'Schronisko.',
    sk: 'Chata.',
    location: 'descriptions.csv:2',
};

describe('applyDescriptions', () => {
    it('sets the text of each language', () => {
        expect(applyDescriptions([createPoint('hut')], [row])).toMatchObject([
            { description: 'Hut.', descriptionPl: 'Schronisko.', descriptionSk: 'Chata.' },
        ]);
    });

    it('removes a description whose row was deleted', () => {
        const described = applyDescriptions([createPoint('hut')], [row]);

        expect(applyDescriptions(described, [])).toStrictEqual([createPoint('hut')]);
    });

    it('rejects a row for an unknown point', () => {
        expect(() => applyDescriptions([], [row])).toThrow(
            'descriptions.csv:2: point_id "hut" is not in the network',
        );
    });

    it('rejects two rows for one point', () => {
        expect(() => applyDescriptions([createPoint('hut')], [row, row])).toThrow('is a duplicate');
    });
});
