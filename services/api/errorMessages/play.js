export const playMessages = { draw_closed: 'Sales for this draw have closed.' };
