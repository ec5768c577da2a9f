import type { Page } from '@playwright/test';

/** Gives Chromium an orientation sensor. The result poses it: the top raised by `beta`, the left side by `gamma`. */
export async function attachSensor(page: Page, available = true) {
  const session = await page.context().newCDPSession(page);
  for (const type of ['relative-orientation', 'absolute-orientation'] as const) {
    await session.send('Emulation.setSensorOverrideEnabled', { enabled: true, type, metadata: { available } });
  }
  return async (beta: number, gamma: number) => {
    const [b, g] = [beta, gamma].map((degrees) => (degrees * Math.PI) / 360);
    const { sin, cos } = Math;
    const quaternion = { x: sin(b) * cos(g), y: cos(b) * sin(g), z: sin(b) * sin(g), w: cos(b) * cos(g) };
    await session.send('Emulation.setSensorOverrideReadings', {
      type: 'relative-orientation',
      reading: { quaternion },
    });
  };
}
