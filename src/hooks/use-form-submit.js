import { useMutation } from '@tanstack/react-query';
import { useHaptics } from './use-haptics';

/**
 * Connects a react-hook-form `form` to the async `saveValues`. `submitForm`
 * validates, then saves; invalid input or a failed save plays the error haptic.
 */
export function useFormSubmit(form, saveValues, { onInvalid } = {}) {
  const haptics = useHaptics();
  const mutation = useMutation({
    mutationFn: values => saveValues(values),
    onError: () => haptics.playError(),
  });

  function handleInvalid(errors) {
    haptics.playError();
    onInvalid?.(errors);
  }

  // The keyboard's return key can submit while the button is disabled.
  async function submitForm() {
    if (mutation.isPending) return;
    await form.handleSubmit(values => mutation.mutate(values), handleInvalid)();
  }

  return {
    submitForm,
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
