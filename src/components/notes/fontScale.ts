/**
 * Font scale limit for the item page's title and docked controls. Beyond it they leave the thread
 * no height above the keyboard. Notes and the input scale without a limit.
 */
export const MAX_FONT_SCALE = 1.5;
