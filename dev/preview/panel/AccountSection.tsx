import type { ReactNode } from 'react';

import demo from '../../demo.json';
import type { PreviewHandle } from '../preview-handle';
import { ActionButton } from './ActionButton';

export function AccountSection({ preview }: { preview: PreviewHandle }): ReactNode {
  const { session } = preview.services;
  return (
    <section>
      <h2>Demo users</h2>
      {demo.accounts.map(({ email, displayName, description }) => (
        <ActionButton
          key={email}
          className="preview-account"
          onClick={() => session.signIn({ email, password: demo.password })}
        >
          {displayName}
          <small>{description}</small>
        </ActionButton>
      ))}
    </section>
  );
}
