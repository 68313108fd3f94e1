/* eslint-disable @typescript-eslint/no-require-imports -- each branch throws on the other platform. */
import '@expo/metro-runtime';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  (require('./preview/startPreview') as typeof import('./preview/startPreview')).startPreview();
} else {
  (require('./startOnPhone') as typeof import('./startOnPhone')).startOnPhone();
}
