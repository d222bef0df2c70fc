import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { requestEmailCode } from '../../services/auth';

/** A new code invalidates the one that may still be on its way. */
const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation('auth');
  const { showSuccess, showError } = useFeedback();
  const [sentAt, setSentAt] = useState(Date.now);
  // Read from the clock, because timers stop while the user is in the mail app.
  const [now, setNow] = useState(sentAt);
  const seconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode() {
    await requestEmailCode(email);
    setSentAt(Date.now());
    showSuccess(t('code.resent'));
    onSent();
  }

  if (isWaiting) {
    return (
      <Text color="textSecondary" tabular className="py-4 text-center">
        {t('code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      write
      variant="text"
      label={t('code.resend')}
      onPress={() => resendCode().catch(showError)}
    />
  );
}
