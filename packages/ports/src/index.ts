export type * from './file-store';
export type * from './mailer';
