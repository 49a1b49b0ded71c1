import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../kit/index.js';

/** A search of a runsheet that matches nothing. Its children may widen the search. */
export default function NothingFound({ children }) {
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing found"
      message="Try a cue number like LX 47, or a word from a title."
    >
      {children}
    </EmptyState>
  );
}
