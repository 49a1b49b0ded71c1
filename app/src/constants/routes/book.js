export const BOOK_ROUTES = { tab: 'Book' };
