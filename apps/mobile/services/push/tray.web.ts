export { pageTray as tray } from './pageTray';
