/** npm run screenshots -- [--area booking] [--name schedule] [--variant light --variant dark] */
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { startApiServer } from '../support/apiServer';
import { captureScreen, hasVariant, VARIANTS } from './captureScreen';
import { startPreview, type Preview } from './preview';
import type { ScreenCase } from './screenCase';

const OUTPUT_DIRECTORY = 'screenshots';

const { values: filters } = parseArgs({
  options: {
    area: { type: 'string', multiple: true },
    name: { type: 'string', multiple: true },
    variant: { type: 'string', multiple: true },
  },
});

/** Each area has its own seeded database, so its cases may change data. */
async function captureArea(preview: Preview, area: string) {
  const { screenCases }: { screenCases: ScreenCase[] } = await import(`./screens/${area}.ts`);
  const selectedCases = screenCases.filter(({ name }) => filters.name?.includes(name) ?? true);
  const variants = VARIANTS.filter((variant) => filters.variant?.includes(variant) ?? true);
  if (selectedCases.length === 0) return;

  const apiServer = await startApiServer({ isSeeded: true });
  for (const screenCase of selectedCases) {
    for (const variant of variants.filter((variant) => hasVariant(screenCase, variant))) {
      const outputPath = `${OUTPUT_DIRECTORY}/${area}/${screenCase.name}.${variant}.png`;
      await captureScreen(preview, apiServer.url, screenCase, variant, outputPath).catch(
        (error) => {
          console.error(`${outputPath}: ${error.message}`);
          process.exitCode = 1;
        },
      );
    }
  }
  await apiServer.stop();
}

async function captureScreens() {
  const pendingAreas =
    filters.area ?? readdirSync(`${__dirname}/screens`).map((file) => file.replace('.ts', ''));
  const preview = await startPreview();

  async function capturePendingAreas() {
    for (let area = pendingAreas.pop(); area; area = pendingAreas.pop()) {
      await captureArea(preview, area);
    }
  }

  try {
    await Promise.all(Array.from({ length: availableParallelism() }, capturePendingAreas));
  } finally {
    await preview.stop();
  }
}

void captureScreens();
