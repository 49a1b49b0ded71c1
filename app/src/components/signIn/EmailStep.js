import { codeRequest } from '@wingcall/rules/signIn.js';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useCameToJoin } from '../../hooks/account/useCameToJoin.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { Button, FormField } from '../kit/index.js';
import LegalLinks from './LegalLinks.js';
import SignInFrame from './SignInFrame.js';

/** Asks who is signing in, and whether by code or by approval. */
export default function EmailStep({ email, onAskCode, onAskApproval }) {
  const cameToJoin = useCameToJoin();
  const [chosenWay, setChosenWay] = useState(null);
  const form = useDraftForm({
    schema: codeRequest,
    defaultValues: { email },
    onSubmit(values, opened, way = 'code') {
      setChosenWay(way);
      return (way === 'code' ? onAskCode : onAskApproval)(values.email);
    },
  });
  const choosing = (way) => ({
    isBusy: form.isBusy && chosenWay === way,
    onPress: () => form.submit(way),
  });

  return (
    <SignInFrame
      title="Wingcall"
      message={
        cameToJoin
          ? 'Sign in to join your production.'
          : 'Run the show, from first rehearsal to closing night.'
      }
      footer={
        <>
          <Button icon={Mail} title="Email me a code" {...choosing('code')} />
          <Button
            kind="secondary"
            icon={MonitorSmartphone}
            title="Approve from another device"
            {...choosing('approval')}
          />
          <LegalLinks />
        </>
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
