export { OverlayControlScreen as default } from '../screens/overlayControl/OverlayControlScreen';
