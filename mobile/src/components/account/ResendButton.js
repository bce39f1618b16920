import { LIMITS, SECOND_MS } from '@smart-cable/contract';
import { Keyboard } from 'react-native';
import { useSendResetCodeMutation } from '../../api/account';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useServerNow } from '../../hooks/useServerNow';
import { useToast } from '../../hooks/useToast';
import { lightColors } from '../../utils/theme';
import { Button } from '../Button';

/** Counts down to when the code that was `sent` may be replaced. `onSent` gets the next one. */
export function ResendButton({ sent: { email, resendAtMs }, onSent }) {
  const toast = useToast();
  const [sendResetCode, { isLoading }] = useSendResetCodeMutation();
  const waitMs = Math.min(resendAtMs - useServerNow(), LIMITS.resetCodeResendMs);

  const resend = useOneAtATime(async () => {
    // The answer is a toast, which the keyboard would cover.
    Keyboard.dismiss();
    const { data, error } = await sendResetCode({ email });
    toast(error?.message ?? 'New code requested. Use the newest e-mail');
    if (data) onSent(data);
  });

  return (
    <Button
      variant="link"
      color={waitMs > 0 ? lightColors.muted : lightColors.accent}
      label={waitMs > 0 ? `Resend code in ${Math.ceil(waitMs / SECOND_MS)} s` : 'Resend code'}
      disabled={waitMs > 0}
      busy={isLoading}
      // The countdown is there to be read, so it turns grey instead of fading.
      style={{ opacity: 1 }}
      onPress={resend}
    />
  );
}
