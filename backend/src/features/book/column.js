import { drawLine } from '../../services/pdf/lines.js';

/** A column that runs down the pages by itself. It calls `addPage` when it needs one more. */
export function createColumn(doc, { left, top, addPage }) {
  const column = {
    left,
    page: 0,
    y: top,

    /** Turns to the next page unless this much fits. What is too tall for any page starts here. */
    needs(height) {
      const bottom = doc.page.maxY();
      if (column.y + height > bottom && top + height <= bottom) column.turnTo(column.page + 1);
    },

    turnTo(page) {
      if (page === doc.bufferedPageRange().count) addPage();
      Object.assign(column, { page, y: top });
    },

    /** Moves down to another column, if that has got further. */
    catchUp({ page, y }) {
      if ((page - column.page || y - column.y) > 0) Object.assign(column, { page, y });
    },

    /** Draws a line. `decorate(y)` first draws whatever lies under its words. */
    write(line, decorate) {
      column.needs(line.height);
      doc.switchToPage(column.page);
      decorate?.(column.y);
      drawLine(doc, line, left, column.y);
      column.y += line.height;
    },
  };
  return column;
}
