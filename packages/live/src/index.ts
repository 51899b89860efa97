export { createRoom, type Phase, type Room, type RoomState } from './room';
