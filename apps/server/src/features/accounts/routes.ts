import * as deletion from './deletion-routes';
import * as invitation from './invitation-routes';
import * as profile from './profile-routes';
import * as session from './session-routes';
import * as signIn from './sign-in-routes';

export const accounts = { ...signIn, ...session, ...invitation, ...profile, ...deletion };
