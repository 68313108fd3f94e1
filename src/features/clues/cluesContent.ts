import type { Clue } from '../../game/clue';
import { defineContent, type ContentFile } from '../content/content';

export const cluesContent = defineContent<ContentFile<Clue>>('clues');
