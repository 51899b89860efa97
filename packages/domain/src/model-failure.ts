/** Why a model gave no reply. An adapter names it, and the console explains it. */
export type ModelFailure =
  | 'timeout'
  /** Over the provider's rate or quota. */
  | 'busy'
  /** The model declined to answer. */
  | 'refused'
  | 'cutOff'
  | 'malformed'
  /** The provider took the key, the model or the address to be wrong. */
  | 'rejected'
  | 'unreachable';
