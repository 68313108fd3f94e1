import { generateBrandImages } from './generate/generateBrandImages';
import { generateContentIndex } from './generate/generateContentIndex';
import { generateSkillIcons } from './generate/generateSkillIcons';
import { runScript } from './runScript';

runScript(async () => {
  await Promise.all([generateBrandImages(), generateContentIndex(), generateSkillIcons()]);
});
