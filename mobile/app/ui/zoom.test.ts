import fc from 'fast-check';

import {magnified, MAX_SCALE, moved, WHOLE} from './zoom';

const frame = {width: 400, height: 800};
const points = fc.record({x: fc.nat(frame.width), y: fc.nat(frame.height)});

test('what is between the fingers stays there as the photo grows', () => {
  fc.assert(
    fc.property(points, point => {
      const twice = magnified(WHOLE, 2, point, frame);
      const {scale, x, y} = magnified(twice, 1.5, point, frame);
      expect(scale).toBe(3);
      expect(200 + x + (point.x - 200) * scale).toBeCloseTo(point.x);
      expect(400 + y + (point.y - 400) * scale).toBeCloseTo(point.y);
    }),
  );
});

test('no run of pinches and drags uncovers the frame', () => {
  const step = fc.tuple(
    fc.double({min: 0.1, max: 10, noNaN: true}),
    points,
    fc.integer({min: -2000, max: 2000}),
  );
  fc.assert(
    fc.property(fc.array(step), steps => {
      const {scale, x, y} = steps.reduce(
        (zoom, [factor, point, drag]) =>
          moved(magnified(zoom, factor, point, frame), drag, -drag, frame),
        WHOLE,
      );
      expect(scale).toBeGreaterThanOrEqual(1);
      expect(scale).toBeLessThanOrEqual(MAX_SCALE);
      expect(Math.abs(x)).toBeLessThanOrEqual(200 * (scale - 1) + 1e-9);
      expect(Math.abs(y)).toBeLessThanOrEqual(400 * (scale - 1) + 1e-9);
    }),
  );
});
