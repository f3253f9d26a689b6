import { createNetwork, createPoint, createSection } from '../../test/fixtures/network';
import { WINTER_CLOSURE } from '../../test/fixtures/routing';
import { runCommand } from './runCommand';

const JANUARY_NOW_MS = Date.parse('2027-01-08T12:00Z');

const network = createNetwork(
    [
        createSection('start', 'hut', { id: 'road', distanceM: 3000, timeForwardMin: 40 }),
        createSection('start', 'hut', { id: 'path', timeForwardMin: 60 }),
        createSection('hut', 'peak', {
            id: 'ridge',
            difficulty: 4,
            ascentM: 300,
            seasonalClosure: WINTER_CLOSURE,
        }),
    ],
    [createPoint('peak', { name: 'Świnica' }), createPoint('crag')],
);

function runCommandLine(commandLine: string) {
    return runCommand(commandLine.split(' '), network, JANUARY_NOW_MS);
}

function getJsonOutput(commandLine: string) {
    return JSON.parse(runCommandLine(`--json ${commandLine}`).output);
}

describe('plan:route', () => {
    it("prints the resolved ids and the totals of today's route as JSON", () => {
        expect(getJsonOutput('start swinica')).toEqual({
            pointIds: ['start', 'peak'],
            sectionIds: ['road', 'ridge'],
            closedSectionIds: ['ridge'],
            timeMin: 60,
            distanceM: 4000,
            ascentM: 300,
            descentM: 0,
            difficulty: 4,
        });
    });

    it('applies --goal', () => {
        expect(getJsonOutput('--goal shortest start hut').sectionIds).toEqual(['path']);
    });

    it('applies --date', () => {
        expect(getJsonOutput('--date 2027-07-15 start peak').closedSectionIds).toEqual([]);
    });

    it('lists the sections and the total by default', () => {
        expect(runCommandLine('start peak').output).toMatch(
            /hut → Świnica +red +0:20\sh +1\.0 km.*\nTotal +1:00\sh +4\.0 km/,
        );
    });

    it('lists the warnings', () => {
        expect(runCommandLine('start peak').output).toContain(
            'Seasonally closed section (open from 1 June 2027): hut → Świnica',
        );
    });

    it.each([
        ['start crag', 'No trail connects these points: start → crag'],
        ['--max-difficulty 3 start peak', 'start → Świnica needs 4'],
        ['start Everest', 'No point id or name matches "Everest"'],
    ])('exits with 1 for "%s"', (commandLine, message) => {
        expect(runCommandLine(commandLine)).toEqual({
            exitCode: 1,
            output: expect.stringContaining(message),
        });
    });

    it.each([
        ['start', 'Expected 2 to 20 POINT arguments, got 1'],
        ['--goal scenic start peak', '--goal must be quickest or shortest, not "scenic"'],
        ['--date 2027-02-30 start peak', '--date must be a valid YYYY-MM-DD date'],
        ['--max-difficulty 6 start peak', '--max-difficulty must be an integer from 1 to 5'],
        ['--pace 90 start peak', "Unknown option '--pace'"],
    ])('exits with 2 for "%s"', (commandLine, message) => {
        expect(runCommandLine(commandLine)).toEqual({
            exitCode: 2,
            output: expect.stringContaining(message),
        });
    });
});
