export type * from './crash-reporter';
export type * from './file-store';
export type * from './live-room-host';
export type * from './live-room-provider';
export type * from './mailer';
export type * from './models';
export type * from './notifications';
export type * from './push-sender';
