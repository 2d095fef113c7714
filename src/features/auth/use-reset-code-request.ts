import { requestPasswordReset } from '@/api/generated';
import { useLanguage } from '@/i18n/use-formatter';
import { useServices } from '@/services/ServicesProvider';

/** Returns a function that asks the server to mail a password reset code. */
export function useResetCodeRequest(): (email: string) => Promise<unknown> {
  const { api } = useServices();
  const language = useLanguage();
  return (email) => requestPasswordReset({ client: api, body: { email, language } });
}
