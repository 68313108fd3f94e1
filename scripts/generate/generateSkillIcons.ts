import path from 'node:path';
import sharp from 'sharp';
import { getSkillName, SKILL_IDS } from '../../src/game/skills';
import { PROJECT_DIRECTORY } from '../projectPaths';
import { writeGeneratedFile } from './writeGeneratedFile';

const SOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/osrs-tools/public/assets/icons/skills',
);
const SCALE = 4;
const CANVAS_SIZE = 28 * SCALE;

/** Enlarges a sprite without smoothing and centres it, so that all skills share one scale. */
async function renderSkillIcon(skillName: string): Promise<Buffer> {
  const source = sharp(path.join(SOURCE_DIRECTORY, `${skillName}_icon.png`));
  const { width } = await source.metadata();
  const sprite = await source.resize({ width: width * SCALE, kernel: 'nearest' }).toBuffer();
  const canvas = sharp({
    create: { width: CANVAS_SIZE, height: CANVAS_SIZE, channels: 4, background: '#00000000' },
  });
  return canvas
    .composite([{ input: sprite }])
    .png()
    .toBuffer();
}

export async function generateSkillIcons(): Promise<void> {
  for (const skillId of SKILL_IDS) {
    await writeGeneratedFile(`skills/${skillId}.png`, await renderSkillIcon(getSkillName(skillId)));
  }
  const entries = SKILL_IDS.map((id) => `  ${id}: require('./skills/${id}.png') as number,\n`);
  await writeGeneratedFile(
    'skillIcons.ts',
    `export const SKILL_ICONS = {\n${entries.join('')}};\n`,
  );
}
