import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { print } from '../../../ui/printed';

/** Long enough for the button to show that it was pressed. */
const PAINT_MS = 100;

/** Hundreds of sheets take seconds to lay out, so that waits until they are asked for. */
export function usePrinting() {
  const [isWholeClass, setWholeClass] = useState(false);
  const printing = useMutation({
    networkMode: 'always',
    async mutationFn(whole: boolean) {
      await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
      flushSync(() => setWholeClass(whole));
      await print();
    },
  });
  return { isWholeClass, printing };
}
