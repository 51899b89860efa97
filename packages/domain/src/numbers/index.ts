export { matchesNumber } from './matches-number';
export { readNumber, type NumberReading } from './read-number';
