import { createSection } from '../../../test/fixtures/network';
import { findFirstOpenDate, isSectionClosed } from './closure';

function createSeasonalSection(from: string, to: string) {
    return createSection('A', 'B', { seasonalClosure: { from, to } });
}

const winterSection = createSeasonalSection('11-01', '05-31');

describe('isSectionClosed', () => {
    it.each([
        ['2027-10-31', false],
        ['2027-11-01', true],
        ['2028-01-01', true],
        ['2028-02-29', true],
        ['2028-05-31', true],
        ['2028-06-01', false],
    ])('for a closure over New Year on %s is %s', (date, expected) => {
        expect(isSectionClosed(winterSection, date)).toBe(expected);
    });

    it.each([
        ['2027-02-28', false],
        ['2027-03-01', true],
        ['2027-05-15', true],
        ['2027-05-16', false],
    ])('for a closure within one year on %s is %s', (date, expected) => {
        expect(isSectionClosed(createSeasonalSection('03-01', '05-15'), date)).toBe(expected);
    });

    it('is false for a section without a closure', () => {
        expect(isSectionClosed(createSection('A', 'B'), '2027-01-08')).toBe(false);
    });
});

describe('findFirstOpenDate', () => {
    it.each([
        ['2027-01-08', '2027-06-01'],
        ['2027-11-20', '2028-06-01'],
        ['2027-07-15', '2027-07-15'],
    ])('from %s is %s', (fromDate, expected) => {
        expect(findFirstOpenDate([winterSection], fromDate)).toBe(expected);
    });

    it('is the day after an overlapping closure ends', () => {
        const sections = [winterSection, createSeasonalSection('04-01', '06-14')];
        expect(findFirstOpenDate(sections, '2027-01-08')).toBe('2027-06-15');
    });

    it('is undefined when the closures cover the whole year', () => {
        const sections = [winterSection, createSeasonalSection('06-01', '10-31')];
        expect(findFirstOpenDate(sections, '2027-01-08')).toBeUndefined();
    });
});
