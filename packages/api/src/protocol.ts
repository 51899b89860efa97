export const API_PATH = '/api';
export const SOCKET_PATH = '/api/socket';
export const CRASH_REPORTS_PATH = '/api/crash-reports';
export const CONSOLE_PATH = '/console';

/** On every reply of ours, which tells it from a proxy's or a captive portal's. */
export const SERVER_HEADER = 'icc-server';

export const MAX_REQUEST_BYTES = 2 * 1024 * 1024;

export const APPS = ['student', 'console'] as const;
export type App = (typeof APPS)[number];
