/** The values of the route parameter `view`. */
export const GALLERY_VIEW = 'maps';
export const HOT_COLD_VIEW = 'hot-cold';
