import 'intl-pluralrules';

/** partysocket copies every message into a `MessageEvent`, which React Native doesn't expose. */
class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data: unknown }) {
    super(type);
    this.data = data;
  }
}

Object.assign(globalThis, { MessageEvent });
