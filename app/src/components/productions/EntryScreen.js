import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { Banner, Button, FormField, Header, Page, Screen } from '../kit/index.js';

/** The frame that Create and Join share, around a `useEntryForm` form. */
export default function EntryScreen({ title, submitTitle, form, children }) {
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  return (
    <Screen>
      <Header title={title} onBack={navigator.back} />
      <Page
        gap="md"
        footer={<Button title={submitTitle} isBusy={form.isBusy} onPress={form.submit} />}
      >
        {isOffline && (
          <Banner icon={CloudOff} message="This needs a connection. What you type is kept." />
        )}
        {form.asksName && (
          <FormField
            form={form}
            name="displayName"
            label="Your name"
            hint="As the company will see it."
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
        {children}
      </Page>
    </Screen>
  );
}
