import { forAccount, found } from '../../platform/routes';
import * as wholeClass from './class-routes';
import * as hearing from './hearing-routes';
import { hifzMap, hifzRecord } from './map-routes';
import { passagesOf, theMushaf } from './mushaf';
import * as planning from './plan-routes';
import { submitPortion } from './submit-portion';

const juzText = forAccount.hifz.juzText.handler(async ({ input }) => ({
  passages: await passagesOf(found((await theMushaf()).outline[Number(input.juz) - 1])),
}));

export const hifz = {
  ...wholeClass,
  ...planning,
  ...hearing,
  hifzRecord,
  hifzMap,
  submitPortion,
  juzText,
};
