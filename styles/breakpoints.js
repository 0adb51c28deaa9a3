/** Below this window width, a row of buttons needs its shorter form. */
export const NARROW_WINDOW_WIDTH = 370;
