export { ToolScreen as default } from '../../screens/ToolScreen';
