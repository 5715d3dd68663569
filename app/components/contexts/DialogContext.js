import { createContext, use, useMemo, useState } from 'react';
import { Dialog } from '../Dialog';

/**
 * @typedef {object} Dialogs
 * @property {(question: { title: string, message?: string, confirmLabel: string, cancelLabel?: string, destructive?: boolean }) => Promise<boolean>} confirm
 * @property {(question: import('../Dialog').Question) => Promise<any>} choose Gives the chosen value, or undefined.
 */

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);

  const dialogs = useMemo(() => {
    const choose = (question) => new Promise((resolve) => setQueue((open) => [...open, { question, resolve }]));
    const confirm = async ({ confirmLabel, destructive, ...question }) => {
      const yes = { label: confirmLabel, value: true, kind: destructive ? 'danger' : 'primary' };
      return (await choose({ ...question, options: [yes] })) ?? false;
    };
    return { choose, confirm };
  }, []);

  const [current] = queue;
  function answer(value) {
    setQueue((open) => open.filter((entry) => entry !== current));
    current.resolve(value);
  }

  return (
    <DialogContext value={dialogs}>
      <Dialog question={current?.question} onAnswer={answer}>
        {children}
      </Dialog>
    </DialogContext>
  );
}

/** @returns {Dialogs} */
export const useDialog = () => use(DialogContext);
