export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail was accepted for delivery, so that its job tries again. */
  send(mail: Mail): Promise<void>;
}
