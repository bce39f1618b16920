import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useOneAtATime } from './useOneAtATime';

/**
 * A react-hook-form checked by a zod schema, plus `submit()`, `busy` and `refusal`.
 * `onSubmit(parsedValues)` rejects with an API error to refuse. That goes beside the field which
 * it names, or which `fieldOfRefusal` gives for its code; any other becomes `refusal`.
 */
export function useSubmitForm({ schema, defaultValues, onSubmit, fieldOfRefusal = {} }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  async function send(values) {
    try {
      await onSubmit(values);
    } catch ({ code, field, message }) {
      const name = fieldOfRefusal[code] ?? field;
      if (name in defaultValues) form.setError(name, { message }, { shouldFocus: true });
      else form.setError('root', { message });
    }
  }

  const submit = useOneAtATime(form.handleSubmit(send));

  return { ...form, submit, busy: isSubmitting, refusal: errors.root?.message };
}
