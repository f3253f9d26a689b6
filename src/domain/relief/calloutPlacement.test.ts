import { placeCallout } from './calloutPlacement';

const viewport = { size: { width: 300, height: 200 } };
const CALLOUT_SIZE = { width: 80, height: 20 };

describe('placeCallout', () => {
    it('avoids the side on which the route runs', () => {
        const anchor = { x: 150, y: 100 };
        const line = [anchor, { x: 200, y: 100 }];
        expect(placeCallout({ line, viewport }, anchor, CALLOUT_SIZE).right).toBeLessThan(anchor.x);
    });

    it('stays inside the picture', () => {
        const anchor = { x: 280, y: 100 };
        const box = placeCallout({ line: [anchor], viewport }, anchor, CALLOUT_SIZE);
        expect(box.right).toBeLessThanOrEqual(viewport.size.width);
    });
});
