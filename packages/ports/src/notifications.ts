/** `blocked` can be undone only in the device's settings. */
export type NotificationPermission = 'granted' | 'undecided' | 'blocked';

/** The device's side of push notifications. */
export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's own question. */
  askPermission(): Promise<void>;
  /** The address that a `PushSender` takes. It needs permission and a connection. */
  token(): Promise<string>;
  /** For signing out: takes away what is showing, and gives up the token. */
  release(): Promise<void>;
  /** Gives the data of each tap once, including the tap that started the app. */
  onTap(listener: (data: unknown) => void): () => void;
}
