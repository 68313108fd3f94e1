export { UpgradeScreen as default } from '../screens/upgrade/UpgradeScreen';
