/** Buys a play whose prize is `prizeCents`, through the dev entry. */
export function buyInstantPlay(player, gameId, prizeCents) {
  return player.api.post('/dev/instant/plays', { gameId, prizeCents });
}

/** Drags the pointer through `points`, given as fractions of the scratch cover's size. */
export async function scratchThrough(page, points) {
  const cover = page.getByTestId('scratch-cover');
  await cover.hover();
  const { x, y, width, height } = await cover.boundingBox();
  const moveTo = ([left, top]) => page.mouse.move(x + left * width, y + top * height, { steps: 3 });
  await moveTo(points[0]);
  await page.mouse.down();
  for (const point of points.slice(1)) await moveTo(point);
  await page.mouse.up();
}

/** Three passes over the first spot. */
export const FIRST_SPOT_STROKE = [
  [0.05, 0.08],
  [0.28, 0.08],
  [0.28, 0.17],
  [0.05, 0.17],
  [0.05, 0.26],
  [0.28, 0.26],
];
