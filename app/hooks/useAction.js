import { useRef, useState } from 'react';
import { showError } from '../utils/toast';

/**
 * Wraps what a tap does. While an async action runs, more taps are ignored; if it fails, the member is told why.
 * @returns {[run: (...args: unknown[]) => Promise<void>, busy: boolean]}
 */
export function useAction(action) {
  // A double tap can arrive before the next render, so state alone would not stop it.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args) {
    if (running.current) return;
    try {
      const result = action(...args);
      if (!result?.then) return;
      running.current = true;
      setBusy(true);
      await result;
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
