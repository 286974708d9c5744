export { account } from './account';
export { career } from './career';
export { common } from './common';
export { legal } from './legal';
export { shell } from './shell';
