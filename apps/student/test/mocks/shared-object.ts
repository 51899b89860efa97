/** Expo's handle on a native object, which throws on any use after it is released. */
export class SharedObject {
  isReleased = false;
  listeners = new Set<{ name: string; listener: (event) => void }>();

  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }
  emit(name, event) {
    for (const entry of this.listeners) if (entry.name === name) entry.listener(event);
  }
  assertHeld() {
    if (this.isReleased) throw new Error('The shared object was already released.');
  }
  release() {
    this.isReleased = true;
  }
}
