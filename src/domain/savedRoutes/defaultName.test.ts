import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { createDefaultRouteName } from './defaultName';

function createName(...pointNames: string[]) {
    const points = pointNames.map((name) => createPoint(name));
    return createDefaultRouteName(createNetwork([], points), pointNames, 'en');
}

describe('createDefaultRouteName', () => {
    it('joins the names of the ends', () => {
        expect(createName('Kuźnice', 'Giewont')).toBe('Kuźnice – Giewont');
    });

    it('truncates a name over 60 characters at a word', () => {
        expect(
            createName(
                'Palenica Białczańska',
                'Schronisko nad Morskim Okiem',
                'Palenica Białczańska',
            ),
        ).toBe('Palenica Białczańska – Schronisko nad Morskim Okiem…');
    });

    it('truncates a name without spaces to 60 characters', () => {
        expect(createName('a'.repeat(70), 'b')).toBe(`${'a'.repeat(59)}…`);
    });
});
