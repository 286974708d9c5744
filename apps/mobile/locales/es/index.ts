export { account } from './account';
export { calendar } from './calendar';
export { career } from './career';
export { common } from './common';
export { legal } from './legal';
export { moderation } from './moderation';
export { push } from './push';
export { shell } from './shell';
