import type { Language } from '@icc/domain';
import type { Mail } from '@icc/ports';
import type { CodePurpose } from '../../../platform/database/tables';
import { layOut } from './layout';
import { MAIL_STRINGS } from './strings';

interface Recipient {
  email: string;
  language: Language;
}

export function codeMail(
  details: Recipient & { code: string; purpose: CodePurpose; hasAccount: boolean },
): Mail {
  const { email, language, code, purpose, hasAccount } = details;
  const words = MAIL_STRINGS[language];
  if (!hasAccount && purpose !== 'signUp') {
    const { noAccountSubject: subject, noAccount: body, noAccountNote: note } = words;
    return layOut({ email, language, subject, body, note });
  }

  const body = hasAccount && purpose === 'signUp' ? words.signUpAgain : words[purpose];
  return layOut({
    email,
    language,
    subject: words.codeSubject(code),
    body,
    code,
    note: words.codeNote,
  });
}

export function invitationMail(details: Recipient & { instituteName: string; link: string }): Mail {
  const { email, language, instituteName, link } = details;
  const words = MAIL_STRINGS[language];
  return layOut({
    email,
    language,
    subject: words.invitationSubject(instituteName),
    // Isolated, so that a name in the other script doesn't reorder the sentence.
    body: words.invitation(`\u2068${instituteName}\u2069`),
    action: { label: words.accept, link },
    note: words.invitationNote,
  });
}
