/** Draws the icon and splash images from constants/logo.ts. */
import { LOGO_DOTS } from '@/constants/logo';
import { darkColors, lightColors } from '@/constants/theme';
import { launchChromium } from './launchChromium';

const { brand, onBrand, white } = lightColors;

// `margin` is in the logo's units: the logo itself is 100 wide.
const IMAGES = [
  { name: 'icon', size: 1024, margin: 28, dot: onBrand, highlight: white, background: brand },
  { name: 'adaptive-icon', size: 1024, margin: 55, dot: onBrand, highlight: white },
  { name: 'splash', size: 512, margin: 0, dot: onBrand, highlight: white },
  { name: 'splash-dark', size: 512, margin: 0, dot: darkColors.text, highlight: brand },
  { name: 'notification-icon', size: 96, margin: 4, dot: white, highlight: white },
];

async function drawIcons() {
  const browser = await launchChromium();
  for (const { name, size, margin, dot, highlight, background } of IMAGES) {
    const circles = LOGO_DOTS.map(
      ({ x, y, radius, isHighlighted }) =>
        `<circle cx="${x}" cy="${y}" r="${radius}" fill="${isHighlighted ? highlight : dot}"/>`,
    );
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0; background: ${background ?? 'none'}"><svg display="block" viewBox="${viewBox}">${circles.join('')}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void drawIcons();
