/** Opens a database at its first use, and again after it has failed to open or been lost. */
export function connection<Database>(open: (onLost: () => void) => Promise<Database>) {
  let opened: Promise<Database> | undefined;
  const forget = () => (opened = undefined);

  return () => {
    if (!opened) {
      opened = open(forget);
      opened.catch(forget);
    }
    return opened;
  };
}
