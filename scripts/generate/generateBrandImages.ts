import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from '../projectPaths';
import { writeGeneratedFile } from './writeGeneratedFile';

const TRANSPARENT = '#00000000';
const MARK_COLORS = /#F2C14E|#F4EBD9/g;

const BRAND_IMAGES = [
  { name: 'icon', size: 1024, markSize: 680, background: '#16120E', isMonochrome: false },
  // Android masks an adaptive icon to a circle of 61% of its width.
  {
    name: 'adaptive-foreground',
    size: 1024,
    markSize: 460,
    background: TRANSPARENT,
    isMonochrome: false,
  },
  {
    name: 'adaptive-monochrome',
    size: 1024,
    markSize: 460,
    background: TRANSPARENT,
    isMonochrome: true,
  },
  { name: 'notification', size: 96, markSize: 88, background: TRANSPARENT, isMonochrome: true },
];

/** Renders the launcher, splash and notification images from `assets/brand-mark.svg`. */
export async function generateBrandImages(): Promise<void> {
  const markSvg = await readFile(path.join(PROJECT_DIRECTORY, 'assets/brand-mark.svg'), 'utf8');
  for (const { name, size, markSize, background, isMonochrome } of BRAND_IMAGES) {
    const svg = isMonochrome ? markSvg.replace(MARK_COLORS, '#FFFFFF') : markSvg;
    const mark = await sharp(Buffer.from(svg)).resize(markSize).png().toBuffer();
    const canvas = sharp({ create: { width: size, height: size, channels: 4, background } });
    const image = await canvas
      .composite([{ input: mark }])
      .png()
      .toBuffer();
    await writeGeneratedFile(`brand/${name}.png`, image);
  }
}
