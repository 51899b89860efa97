import * as attendance from './attendance-routes';
import * as board from './board-routes';
import * as room from './room-routes';
import * as timetable from './timetable-routes';

export const live = { ...timetable, ...room, ...board, ...attendance };
