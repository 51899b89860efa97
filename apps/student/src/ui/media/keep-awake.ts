import { useKeepAwake } from 'expo-keep-awake';

/** Nobody touches the screen while reciting or listening, and a phone that locks stops both. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
