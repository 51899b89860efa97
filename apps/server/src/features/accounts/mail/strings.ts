import type { Language } from '@icc/domain';

const en = {
  codeSubject: (code: string) => `Your code: ${code}`,
  signUp: 'Enter this code to create your account.',
  signUpAgain:
    'This address already has an account. This code signs you in to it; its name and password stay as they are.',
  signIn: 'Enter this code to sign in.',
  resetPassword: 'Enter this code to choose a new password.',
  codeNote: 'It works once, for ten minutes. If you didn’t ask for it, ignore this message.',
  noAccountSubject: 'This address has no account',
  noAccount:
    'Someone asked for a code for this address, but it has no account. Students create one in the app, and teachers are invited by their institute.',
  noAccountNote: 'If it wasn’t you, ignore this message.',
  invitationSubject: (institute: string) => `You are invited to teach at ${institute}`,
  invitation: (institute: string) =>
    `${institute} invites you to its teachers’ console, where you will write lessons and follow your classes.`,
  accept: 'Accept the invitation',
  invitationNote: 'The link works once, for seven days, and only for this address.',
};

export const MAIL_STRINGS: Record<Language, typeof en> = {
  en,
  fr: {
    codeSubject: (code) => `Votre code : ${code}`,
    signUp: 'Saisissez ce code pour créer votre compte.',
    signUpAgain:
      'Cette adresse a déjà un compte. Ce code vous y connecte ; le nom et le mot de passe restent inchangés.',
    signIn: 'Saisissez ce code pour vous connecter.',
    resetPassword: 'Saisissez ce code pour choisir un nouveau mot de passe.',
    codeNote:
      'Il est valable une seule fois, pendant dix minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
    noAccountSubject: 'Aucun compte à cette adresse',
    noAccount:
      'Un code a été demandé pour cette adresse, mais elle n’a pas de compte. Les élèves en créent un dans l’application ; les enseignants sont invités par leur institut.',
    noAccountNote: 'Si ce n’était pas vous, ignorez ce message.',
    invitationSubject: (institute) => `${institute} vous invite à enseigner`,
    invitation: (institute) =>
      `${institute} vous invite dans son espace enseignant, où vous écrirez vos leçons et suivrez vos classes.`,
    accept: 'Accepter l’invitation',
    invitationNote:
      'Le lien est valable une seule fois, pendant sept jours, pour cette adresse uniquement.',
  },
  ar: {
    codeSubject: (code) => `رمزك: ${code}`,
    signUp: 'أدخل هذا الرمز لإنشاء حسابك.',
    signUpAgain:
      'لهذا العنوان حساب من قبل. يسجّل هذا الرمز دخولك إليه، ويبقى الاسم وكلمة المرور كما هما.',
    signIn: 'أدخل هذا الرمز لتسجيل الدخول.',
    resetPassword: 'أدخل هذا الرمز لاختيار كلمة مرور جديدة.',
    codeNote: 'الرمز صالح لمرة واحدة ولمدة عشر دقائق. إن لم تطلبه فتجاهل هذه الرسالة.',
    noAccountSubject: 'لا يوجد حساب بهذا العنوان',
    noAccount:
      'طُلب رمز لهذا العنوان، ولا يوجد حساب به. ينشئ الطلاب حساباتهم من التطبيق، أما المعلمون فيدعوهم معهدهم.',
    noAccountNote: 'إن لم تكن أنت من طلبه فتجاهل هذه الرسالة.',
    invitationSubject: (institute) => `دعوة للتدريس في ${institute}`,
    invitation: (institute) =>
      `وصلتك دعوة من ${institute} إلى لوحة المعلمين، حيث تكتب دروسك وتتابع فصولك.`,
    accept: 'قبول الدعوة',
    invitationNote: 'الرابط صالح لمرة واحدة ولمدة سبعة أيام، ولهذا العنوان وحده.',
  },
  ur: {
    codeSubject: (code) => `آپ کا کوڈ: ${code}`,
    signUp: 'اپنا اکاؤنٹ بنانے کے لیے یہ کوڈ درج کریں۔',
    signUpAgain:
      'اس پتے کا اکاؤنٹ پہلے سے موجود ہے۔ اس کوڈ سے آپ اسی میں سائن اِن ہوں گے؛ نام اور پاس ورڈ وہی رہیں گے۔',
    signIn: 'سائن اِن کرنے کے لیے یہ کوڈ درج کریں۔',
    resetPassword: 'نیا پاس ورڈ چننے کے لیے یہ کوڈ درج کریں۔',
    codeNote:
      'یہ کوڈ دس منٹ تک، صرف ایک بار کام کرے گا۔ اگر آپ نے یہ نہیں مانگا تو اس پیغام کو نظر انداز کر دیں۔',
    noAccountSubject: 'اس پتے کا کوئی اکاؤنٹ نہیں',
    noAccount:
      'اس پتے کے لیے کوڈ مانگا گیا، لیکن اس کا کوئی اکاؤنٹ نہیں۔ طلبہ ایپ میں اکاؤنٹ بناتے ہیں، اور اساتذہ کو ان کا ادارہ دعوت دیتا ہے۔',
    noAccountNote: 'اگر یہ آپ نہیں تھے تو اس پیغام کو نظر انداز کر دیں۔',
    invitationSubject: (institute) => `${institute} میں پڑھانے کی دعوت`,
    invitation: (institute) =>
      `${institute} نے آپ کو اساتذہ کے کنسول میں مدعو کیا ہے، جہاں آپ اسباق لکھیں گے اور اپنی جماعتوں کی پیش رفت دیکھیں گے۔`,
    accept: 'دعوت قبول کریں',
    invitationNote: 'یہ لنک سات دن تک، صرف ایک بار اور صرف اسی پتے کے لیے کام کرے گا۔',
  },
};
