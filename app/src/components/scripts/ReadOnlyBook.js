import Lock from 'lucide-react-native/icons/lock';
import { BOOK_ROUTES } from '../../constants/routes/book.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { Button, EmptyState, Header, Screen } from '../kit/index.js';

/** Stands in for a screen that changes the Book's text, for those who may not. */
export default function ReadOnlyBook({ title }) {
  const navigator = useNavigator();
  const message = useAbilities().canWrite
    ? 'Admins and stage managers look after the text. You can read it and add marks in the Book.'
    : 'This production is archived, so its Book stays as it is.';

  return (
    <Screen>
      <Header title={title} onBack={navigator.back} />
      <EmptyState icon={Lock} title="The script is read-only" message={message}>
        <Button title="Open the Book" onPress={() => navigator.open(BOOK_ROUTES.tab)} />
      </EmptyState>
    </Screen>
  );
}
