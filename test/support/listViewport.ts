/** Jest has no layout, so FlashList gets this viewport. Rows are 100 high. */
export const listViewport = { x: 0, y: 0, width: 390, height: 6000 };
