import { computeSnapHeights } from './snapHeights';

const PHONE = { windowHeight: 800, topInset: 100 };

it('rests at about half of the window and expands to the top inset', () => {
    expect(computeSnapHeights({ ...PHONE, naturalHeight: Infinity })).toEqual([416, 700]);
});

it('expands no further than its content', () => {
    expect(computeSnapHeights({ ...PHONE, naturalHeight: 599.5 })).toEqual([416, 600]);
});

it.each([200, 416, 460])(
    'rests with all of %i pt in view, on two distinct heights',
    (naturalHeight) => {
        expect(computeSnapHeights({ ...PHONE, naturalHeight })).toEqual([
            naturalHeight - 1,
            naturalHeight,
        ]);
    },
);
