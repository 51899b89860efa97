import { invite } from '../../../apps/server/src/features/accounts/invitations';
import { newPerson } from '../../../apps/server/test/cast';
import { codeIn } from '../../../dev/stand-ins/inbox';

/** For the routes that need no session. Codes and tokens are real, so odd values get past them. */
export async function signingInInputs({ inbox, services }, { student, teacher }) {
  const phone = { app: 'student', delivery: 'body' };
  const known = { ...newPerson({ email: student.email }), ...phone };
  const held = { ...phone, refreshToken: student.tokens.refreshToken };

  async function withCode(purpose, person) {
    const ask = () => student.auth.requestCode({ ...person, purpose });
    return { ...person, ...phone, code: codeIn(await inbox.mailAfter(ask, person.email)) };
  }

  const user = services.db.selectFrom('user').where('id', '=', teacher.id);
  const invited = await user.select(['instituteId', 'language']).executeTakeFirst();
  const link = await invite(services, { ...invited, email: newPerson().email, asOwner: false });
  const invitation = { ...newPerson(), ...phone, token: new URL(link).hash.slice(1) };

  return {
    requestCode: { ...newPerson(), purpose: 'signUp' },
    signUp: await withCode('signUp', newPerson()),
    signIn: known,
    signInWithCode: await withCode('signIn', known),
    resetPassword: await withCode('resetPassword', known),
    refresh: held,
    signOut: held,
    invitation,
    acceptInvitation: invitation,
    deleteAccount: known,
  };
}
