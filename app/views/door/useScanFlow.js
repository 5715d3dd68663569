import { useEffect, useRef, useState } from 'react';
import { showError } from '../../utils/toast';

// A code counts again only once it has been out of the camera's view for this long.
const CODE_RELEASE_MS = 3000;

/** Tracks the codes that were scanned and may still be in front of the camera. */
function useHeldCodes() {
  const [releaseTimers] = useState(() => new Map());
  const [isRepeatInView, setIsRepeatInView] = useState(false);

  useEffect(() => () => releaseTimers.forEach((timer) => clearTimeout(timer)), [releaseTimers]);

  function releaseCode(text) {
    releaseTimers.delete(text);
    setIsRepeatInView(false);
  }

  function holdCode(text) {
    clearTimeout(releaseTimers.get(text));
    const timer = setTimeout(() => releaseCode(text), CODE_RELEASE_MS);
    releaseTimers.set(text, timer);
  }

  /** Returns whether `text` is held, and extends its hold if so. */
  function extendHold(text) {
    const isHeld = releaseTimers.has(text);
    if (isHeld) holdCode(text);
    setIsRepeatInView(isHeld);
    return isHeld;
  }

  return { isRepeatInView, holdCode, extendHold };
}

/**
 * Takes one code at a time from the camera or the keyboard, and keeps its `verdict` until it is dismissed.
 * @param {(text: string) => Promise<import('../../services/door/offlineScan').Verdict>} scanCode
 */
export function useScanFlow(scanCode) {
  const { isRepeatInView, holdCode, extendHold } = useHeldCodes();
  // The camera can report a code several times before the next render, so state alone would not block a second scan.
  const activeText = useRef(null);
  const [isChecking, setIsChecking] = useState(false);
  const [verdict, setVerdict] = useState();

  function dismissVerdict() {
    holdCode(activeText.current);
    activeText.current = null;
    setVerdict(undefined);
  }

  async function submitCode(text) {
    if (activeText.current !== null) return;
    activeText.current = text;
    setIsChecking(true);
    try {
      setVerdict({ ...(await scanCode(text)), text });
    } catch (error) {
      showError(error);
      dismissVerdict();
    }
    setIsChecking(false);
  }

  function handleCameraCode(text) {
    if (!extendHold(text)) submitCode(text);
  }

  return { verdict, isChecking, isRepeatInView, handleCameraCode, submitCode, dismissVerdict };
}
