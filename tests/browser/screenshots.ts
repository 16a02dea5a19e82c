/** npm run screenshots -- [--area booking] [--name schedule] [--variant light --variant dark] */
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { captureScreen, hasVariant, VARIANTS } from './captureScreen';
import { startPreview } from './preview';
import type { ScreenCase } from './screenCase';

const OUTPUT_DIRECTORY = 'screenshots';

const { values: filters } = parseArgs({
  options: {
    area: { type: 'string', multiple: true },
    name: { type: 'string', multiple: true },
    variant: { type: 'string', multiple: true },
  },
});

async function captureScreens() {
  const areas =
    filters.area ?? readdirSync(`${__dirname}/screens`).map((file) => file.replace('.ts', ''));
  const variants = VARIANTS.filter((variant) => filters.variant?.includes(variant) ?? true);
  const preview = await startPreview({ isSeeded: true });
  try {
    for (const area of areas) {
      const { screenCases }: { screenCases: ScreenCase[] } = await import(`./screens/${area}.ts`);
      for (const screenCase of screenCases.filter(
        ({ name }) => filters.name?.includes(name) ?? true,
      )) {
        for (const variant of variants.filter((variant) => hasVariant(screenCase, variant))) {
          const outputPath = `${OUTPUT_DIRECTORY}/${area}/${screenCase.name}.${variant}.png`;
          await captureScreen(preview, screenCase, variant, outputPath).catch((error) => {
            console.error(`${outputPath}: ${error.message}`);
            process.exitCode = 1;
          });
        }
      }
    }
  } finally {
    await preview.stop();
  }
}

void captureScreens();
