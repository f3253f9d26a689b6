import { createNetwork, createSection } from '../../../test/fixtures/network';
import { listLeavingTrails } from './leavingTrails';

const CLIMB = createSection('hut', 'pass', {
    timeForwardMin: 120,
    timeBackwardMin: 80,
    ascentM: 600,
    descentM: 20,
});

it('directs a section away from the point', () => {
    const [trail] = listLeavingTrails(createNetwork([CLIMB]), 'pass', 100);

    expect(trail).toMatchObject({
        outbound: { toPointId: 'hut', timeMin: 80, ascentM: 20 },
        inbound: { toPointId: 'pass', timeMin: 120, ascentM: 600 },
    });
});

it('applies the pace to both directions', () => {
    const [trail] = listLeavingTrails(createNetwork([CLIMB]), 'hut', 125);

    expect(trail).toMatchObject({ outbound: { timeMin: 150 }, inbound: { timeMin: 100 } });
});

it('orders by time, with a forbidden direction last', () => {
    const network = createNetwork([
        createSection('ridge', 'pass', { timeBackwardMin: 5, isOneWay: true }),
        CLIMB,
        createSection('pass', 'peak', { timeForwardMin: 30 }),
    ]);

    const trails = listLeavingTrails(network, 'pass', 100);

    expect(trails.map(({ outbound }) => outbound.toPointId)).toEqual(['peak', 'hut', 'ridge']);
});
