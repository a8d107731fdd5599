import fc from 'fast-check';
import { ASPECTS, computeCrop, isAlreadyVertical } from '../crop';

describe('computeCrop', () => {
  it.each([
    [1920, 1080, { x: 656, y: 0, width: 608, height: 1080 }],
    [1280, 720, { x: 437, y: 0, width: 406, height: 720 }],
    [2400, 1080, { x: 896, y: 0, width: 608, height: 1080 }],
    [2556, 1179, { x: 947, y: 0, width: 662, height: 1178 }],
    [1080, 1080, { x: 236, y: 0, width: 608, height: 1080 }],
    [1080, 1920, { x: 0, y: 0, width: 1080, height: 1920 }],
    [1080, 2400, { x: 0, y: 0, width: 1080, height: 2400 }],
  ])('crops %i×%i vertically to %j', (width, height, expected) => {
    expect(computeCrop({ width, height }, 'vertical_9_16')).toEqual(expected);
  });

  it.each([
    [2400, 1080, { x: 0, y: 0, width: 2400, height: 1080 }],
    [1179, 2555, { x: 0, y: 0, width: 1178, height: 2554 }],
  ])('keeps the original frame of %i×%i as %j', (width, height, expected) => {
    expect(computeCrop({ width, height }, 'landscape_16_9')).toEqual(expected);
  });

  describe('for any source', () => {
    function assertProperty(predicate) {
      const dimension = fc.integer({ min: 2, max: 8192 });
      const size = fc.record({ width: dimension, height: dimension });
      fc.assert(
        fc.property(size, fc.constantFrom(...ASPECTS), (source, aspect) =>
          predicate(source, computeCrop(source, aspect)),
        ),
        { seed: 20260301, numRuns: 2000 },
      );
    }

    it('has positive even dimensions', () => {
      assertProperty((_, { width, height }) => {
        expect([width % 2, height % 2]).toEqual([0, 0]);
        expect(Math.min(width, height)).toBeGreaterThan(0);
      });
    });

    it('is inside the frame', () => {
      assertProperty((source, { x, y, width, height }) => {
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(source.width);
        expect(y + height).toBeLessThanOrEqual(source.height);
      });
    });

    it('is centred to the nearest whole pixel', () => {
      assertProperty((source, { x, width }) => {
        expect(x).toBe(Math.floor((source.width - width) / 2));
      });
    });
  });
});

describe('isAlreadyVertical', () => {
  it.each([
    [1080, 2400, true],
    [1080, 1920, true],
    [608, 1080, true],
    [610, 1080, false],
  ])('of %i×%i is %s', (width, height, expected) => {
    expect(isAlreadyVertical({ width, height })).toBe(expected);
  });
});
