const DOT_COUNT = 7;
const RING_RADIUS = 36;

/** A ring of dots in a 100 by 100 box. The highlighted one is your spot in the class. */
export const LOGO_DOTS = Array.from({ length: DOT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / DOT_COUNT;
  const isHighlighted = index === 1;
  return {
    x: 50 + RING_RADIUS * Math.sin(angle),
    y: 50 - RING_RADIUS * Math.cos(angle),
    radius: isHighlighted ? 14 : 11,
    isHighlighted,
  };
});
