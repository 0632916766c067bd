const STEP_COUNT = 20;

/** Puts one finger on each of `startPoints`. Playwright's own touchscreen can only tap. */
export async function startTouch(page, startPoints) {
  const session = await page.context().newCDPSession(page);
  const dispatch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  let currentPoints = startPoints;
  await dispatch('touchStart', startPoints);

  return {
    async moveTo(endPoints) {
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        const fraction = step / STEP_COUNT;
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + (endPoints[index].x - x) * fraction,
          y: y + (endPoints[index].y - y) * fraction,
        }));
        await dispatch('touchMove', points);
      }
      currentPoints = endPoints;
    },
    end: () => dispatch('touchEnd', []),
  };
}
