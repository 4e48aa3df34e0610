import { applyActionCode, confirmPasswordReset } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { authFor } from '../../../mobile/src/api/auth';
import { logFailure } from '../../../mobile/src/utils/errors';
import { unopenedMail, type Mail } from '../../emulators/mail';
import { TEST_PASSWORD, testLogins } from '../../seed/testLogins';
import { firebase, ports } from '../browserFirebase';

function useMail(watching: boolean) {
  const [mail, setMail] = useState<Mail[]>([]);
  useEffect(() => {
    const check = () =>
      watching &&
      unopenedMail(`${window.location.hostname}:${ports.auth}`).then(
        setMail,
        logFailure('reading the mail'),
      );
    const timer = setInterval(check, 1000);
    return () => clearInterval(timer);
  }, [watching]);
  return mail;
}

/** Test logins and the emulator's mail. It folds away where it would cover the app. */
export function DevPanel({ open: staysOpen }: { open: boolean }) {
  const [open, setOpen] = useState(staysOpen);
  const [failure, setFailure] = useState('');
  const mail = useMail(open);

  function attempt(action: Promise<unknown>) {
    setFailure('');
    action
      .then(() => setOpen(staysOpen))
      .catch((error: Error) => setFailure(error.message));
  }

  return (
    <details open={open} onToggle={event => setOpen(event.currentTarget.open)}>
      <summary>Dev</summary>
      <h2>Test logins</h2>
      {testLogins.map(({ name, email, note }) => (
        <button
          key={email}
          onClick={() =>
            attempt(
              authFor(firebase).signIn({ email, password: TEST_PASSWORD }),
            )
          }
        >
          {name} <small>{note}</small>
        </button>
      ))}
      <h2>Mail</h2>
      {mail.length === 0 && <p>Verification and reset mail shows up here.</p>}
      {mail.map(({ email, requestType, oobCode }) =>
        requestType === 'PASSWORD_RESET' ? (
          <form
            key={oobCode}
            action={form =>
              attempt(
                confirmPasswordReset(
                  firebase.auth,
                  oobCode,
                  String(form.get('password')),
                ),
              )
            }
          >
            <input
              required
              name="password"
              aria-label="Replacement password"
              placeholder="Replacement password"
            />
            <button>
              Reset <small>{email}</small>
            </button>
          </form>
        ) : (
          <button
            key={oobCode}
            onClick={() => attempt(applyActionCode(firebase.auth, oobCode))}
          >
            Verify <small>{email}</small>
          </button>
        ),
      )}
      {failure && <p role="alert">{failure}</p>}
    </details>
  );
}
