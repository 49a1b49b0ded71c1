import BookOpen from 'lucide-react-native/icons/book-open';
import { BOOK_ROUTES } from '../../constants/routes/book.js';
import BookScreen from '../../screens/book/BookScreen.js';

export default {
  routes: [
    {
      name: BOOK_ROUTES.tab,
      path: 'book',
      component: BookScreen,
      tab: { label: 'Book', icon: BookOpen },
    },
  ],
};
