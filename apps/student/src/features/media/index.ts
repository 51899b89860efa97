export { dropCachedMedia, dropClassMedia } from './library';
export { StudentMedia } from './student-media';
export { useKeepMedia } from './use-keep-media';
