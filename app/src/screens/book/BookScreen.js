import BookReader from '../../components/book/BookReader.js';
import EmptyBook from '../../components/book/EmptyBook.js';
import { Screen } from '../../components/kit/index.js';
import { useBookPlace } from '../../hooks/book/useBookPlace.js';

/** The Book tab. It opens at `anchorId` or `pageId`, or else where it was last left. */
export default function BookScreen({ route, navigation }) {
  const place = useBookPlace({ route, navigation });
  return <Screen fullWidth>{place.page ? <BookReader {...place} /> : <EmptyBook />}</Screen>;
}
