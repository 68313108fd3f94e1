// SCAFFOLD
import type { ComponentType } from 'react';

export type WebViewComponent = ComponentType;
