import { CAROUSEL_SLOTS, getSlotPageOffset } from './carouselSlots';

describe('getSlotPageOffset', () => {
  test.each([
    [0, [0, 1, -1]],
    [1, [-1, 0, 1]],
    [-1, [1, -1, 0]],
    [3000, [0, 1, -1]],
  ])('gives the slots at turnCount %i the offsets %j', (turnCount, expected) => {
    expect(CAROUSEL_SLOTS.map((slot) => getSlotPageOffset(slot, turnCount))).toEqual(expected);
  });
});
