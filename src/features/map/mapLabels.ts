import { defineContent, type ContentFile } from '../content/content';

export interface MapLabel {
  name: string;
  x: number;
  y: number;
  /** 2 is a region or an ocean, 1 a town or a sea, 0 a site. */
  size: 0 | 1 | 2;
}

export type MapLabelsFile = ContentFile<MapLabel & { id: string }>;

export const mapLabelsContent = defineContent<MapLabelsFile>('map-labels');
