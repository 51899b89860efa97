export { MapScreen } from './map/map-screen';
export { PracticeScreen } from './portion/practice-screen';
export { RecordScreen } from './portion/record-screen';
export { WeekScreen } from './week-screen';
