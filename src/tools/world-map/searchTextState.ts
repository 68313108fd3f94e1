import { defineToolState } from '../../features/storage/toolState';

export const searchTextState = defineToolState({ query: '' });
