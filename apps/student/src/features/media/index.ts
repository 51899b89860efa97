export { downloadsOf, dropCachedMedia, dropClassMedia, keepMedia } from './library';
export type { Link } from './links';
export { StudentMedia } from './student-media';
export { useKeepMedia } from './use-keep-media';
