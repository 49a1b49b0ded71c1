import { codeRequest } from '@wingcall/rules/signIn.js';
import Mail from 'lucide-react-native/icons/mail';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { Button, FormField } from '../kit/index.js';
import SignInFrame from './SignInFrame.js';

/** Asks where to send the code. */
export default function EmailStep({ email, onRequest }) {
  const form = useDraftForm({
    schema: codeRequest,
    defaultValues: { email },
    onSubmit: (values) => onRequest(values.email),
  });
  return (
    <SignInFrame
      title="Wingcall"
      message="Run the show, from first rehearsal to closing night."
      footer={
        <Button icon={Mail} title="Email me a code" isBusy={form.isBusy} onPress={form.submit} />
      }
    >
      <FormField
        form={form}
        name="email"
        label="Email address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </SignInFrame>
  );
}
