import { createContext, useCallback, useContext, useState } from 'react';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ Dialog, children }) {
  const [asked, setAsked] = useState(null);
  const confirm = useCallback(
    (question, values) => new Promise((resolve) => setAsked({ question, values, resolve })),
    [],
  );

  function answer(isConfirmed) {
    setAsked(null);
    asked.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <Dialog question={asked.question} values={asked.values} onAnswer={answer} />}
    </ConfirmContext>
  );
}

/** `await confirm(question, values)`, where `question` is a key of the locales' `confirm` table. */
export const useConfirm = () => useContext(ConfirmContext);
