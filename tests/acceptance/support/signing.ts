import { expect } from "@playwright/test";

/** Two strokes of a finger. */
export async function sign(page, label) {
  const box = page.getByRole("img", { name: label });
  await box.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const { x, y, width, height } = await box.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...points) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(([across, down]) => ({ x: x + across * width, y: y + down * height })),
    });
  for (const left of [0.1, 0.5]) {
    await touch("touchStart", [left, 0.7]);
    for (let step = 1; step <= 6; step++) await touch("touchMove", [left + step / 20, 0.1 + Math.abs(step - 3) / 5]);
    await touch("touchEnd");
    // Neither the finger nor a message that goes may move the page.
    expect((await box.boundingBox()).y).toBe(y);
  }
}
