/** The shape of the corner sun on screen and in the album, in a square of side 100. */
export const cornerSun = {
  x: 95,
  y: 5,
  radius: 45,
  rayWidth: 4.5,
  raysPath: 'M37 11 L13 14 M43 35 L21 46 M57 53 L43 72 M78 62 L74 87',
};
