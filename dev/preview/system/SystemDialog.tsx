import type { ReactNode } from 'react';

interface SystemDialogProps {
  label: string;
  title: string;
  action: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** The frame of a dialog that the operating system draws on a phone. */
export function SystemDialog({ label, title, action, children, onClose }: SystemDialogProps): ReactNode {
  return (
    <dialog
      className="preview-dialog preview-controls"
      aria-label={label}
      ref={(dialog) => dialog?.showModal()}
      onClose={onClose}
    >
      <header>
        <div>
          <small>{label} (preview)</small>
          <h2>{title}</h2>
        </div>
        {action}
        <button onClick={onClose}>Close</button>
      </header>
      {children}
    </dialog>
  );
}
