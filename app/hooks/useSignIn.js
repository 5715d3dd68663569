import { useSession } from '../components/contexts/SessionContext';

/** The two steps of signing in. A contact is `{ email }` or `{ phone }`. */
export function useSignIn() {
  const session = useSession();
  return {
    requestCode: (contact) => session.api.post('/auth/request-code', contact),
    verify: (contact, code) => session.signIn({ ...contact, code }),
  };
}
