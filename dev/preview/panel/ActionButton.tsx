import { type ReactNode, useState } from 'react';

interface ActionButtonProps {
  className?: string;
  children: ReactNode;
  onClick: () => Promise<void>;
}

/** Is disabled while `onClick` runs, and shows its error. */
export function ActionButton({ className, children, onClick }: ActionButtonProps): ReactNode {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    await onClick().catch((error: unknown) => setErrorMessage(String(error)));
    setIsRunning(false);
  }

  return (
    <>
      <button className={className} disabled={isRunning} onClick={runAction}>
        {children}
      </button>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </>
  );
}
