import { fitSize } from '../fitSize';

const BOX = { width: 320, height: 320 };

test('fits a wide frame to the width', () => {
  expect(fitSize({ width: 1280, height: 720 }, BOX)).toEqual({
    width: 320,
    height: 180,
  });
});

test('fits a tall frame to the height', () => {
  expect(fitSize({ width: 720, height: 1280 }, BOX)).toEqual({
    width: 180,
    height: 320,
  });
});

test('returns no negative size for a box smaller than its insets', () => {
  expect(fitSize(BOX, { width: -20, height: -20 })).toEqual({
    width: 0,
    height: 0,
  });
});
