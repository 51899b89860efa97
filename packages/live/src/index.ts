export { isInRoom, type Exit } from './phase';
export { createRoom, type Room } from './room';
