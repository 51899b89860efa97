export type * from './mailer';
