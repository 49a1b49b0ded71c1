export const bookErrors = {
  book_changed: [409, 'Someone changed the Book meanwhile. Check the draft against it again.'],
  nothing_to_undo: [409, 'There is no draft to undo.'],
};
