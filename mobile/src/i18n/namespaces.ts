export { default as common } from './messages/common';
export { default as conditions } from './messages/conditions';
export { default as route } from './messages/route';
export { default as search } from './messages/search';
export { default as map } from './messages/map';
export { default as start } from './messages/start';
export { default as trip } from './messages/trip';
