import { expect, test } from 'vitest';
import { routeTable } from '../contract/route-table';
import { ROUTES } from './routes';

test('the client knows the address of every route in the contract', () => {
  expect(ROUTES, 'Run `npm run routes`').toEqual(routeTable);
});
