import { approveDraft } from './approve';
import * as draftRoutes from './draft-routes';
import { panel } from './panel';
import * as requestRoutes from './request-routes';

export const assistant = { assistant: panel, ...requestRoutes, ...draftRoutes, approveDraft };
