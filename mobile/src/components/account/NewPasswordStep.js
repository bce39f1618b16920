import { LIMITS, MINUTE_MS, resetPasswordRequest } from '@smart-cable/contract';
import { useResetPasswordMutation } from '../../api/account';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useToast } from '../../hooks/useToast';
import { AuthScreen } from '../AuthScreen';
import { NewPasswordField, SubmitButton, TextField } from '../Form';
import { LeaveGuard } from '../LeaveGuard';
import { LinkLine } from '../LinkLine';
import { ResendButton } from './ResendButton';

const schema = resetPasswordRequest.omit({ email: true });

const tidyCode = (typed) => typed.replace(/\D/g, '').slice(0, LIMITS.resetCodeLength);

/** Step 2 of Forgot Password, for the code that was `sent`. */
export function NewPasswordStep({ sent, footer, onSent, onWrongAddress, onDone }) {
  const toast = useToast();
  const [resetPassword, { isSuccess }] = useResetPasswordMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: { code: '', newPassword: '' },
    async onSubmit(values) {
      await resetPassword({ email: sent.email, ...values }).unwrap();
      toast('Password changed. Sign in with the new one');
    },
  });

  return (
    <AuthScreen
      title="Check your e-mail"
      intro={`If ${sent.email} has an account, a code is on its way.`}
      footer={footer}
    >
      <TextField
        form={form}
        name="code"
        label={`${LIMITS.resetCodeLength}-digit code`}
        hint={`It works for ${LIMITS.resetCodeLifeMs / MINUTE_MS} minutes`}
        tidy={tidyCode}
        next="newPassword"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField form={form} name="newPassword" label="New password" />
      <SubmitButton form={form} label="Set new password" />
      <ResendButton
        sent={sent}
        onSent={(next) => {
          form.resetField('code');
          onSent(next);
        }}
      />
      <LinkLine question="Wrong address?" label="Change it" onPress={onWrongAddress} />
      <LeaveGuard form={form} saved={isSuccess} onSaved={onDone} />
    </AuthScreen>
  );
}
