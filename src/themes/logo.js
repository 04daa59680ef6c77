/** The mark on a 100 by 100 grid: a sun rising over a clean floor, with a glint. */
export const LOGO_PATHS = {
  sun: 'M22 62a26 26 0 0 1 52 0z',
  glint: 'M77 14q1.8 11.2 13 13-11.2 1.8-13 13-1.8-11.2-13-13 11.2-1.8 13-13z',
  floor:
    'M15.5 68h65a3.5 3.5 0 0 1 0 7h-65a3.5 3.5 0 0 1 0-7zM32.5 81h31a3.5 3.5 0 0 1 0 7h-31a3.5 3.5 0 0 1 0-7z',
};
