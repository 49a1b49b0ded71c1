const LEADING = 1.36;

/** Pieces cut into words, each a list of the parts between two spaces, with their widths. */
function wordsOf(doc, pieces, size, room) {
  const words = [[]];
  for (const piece of pieces) {
    const widthOf = (text) => doc.font(piece.font, size).widthOfString(text);
    for (const [text] of piece.text.matchAll(/[^ ]+ ?| /g)) {
      const width = widthOf(text);
      if (width <= room) words.at(-1).push({ piece, text, width });
      else for (const letter of text) words.push([{ piece, text: letter, width: widthOf(letter) }]);
      if (text.endsWith(' ')) words.push([]);
    }
  }
  return words;
}

/**
 * Wraps pieces, each `{ text, font }`, into lines of `{ parts, size, height }`. A part is
 * `{ piece, text, x, width }`. pdfkit wraps too, but does not say where a word has landed.
 */
export function wrap(doc, pieces, { size, width, indent = 0, hang = 0 }) {
  const lines = [[]];
  let x = indent;
  for (const word of wordsOf(doc, pieces, size, width - indent - hang)) {
    const wordWidth = word.reduce((sum, part) => sum + part.width, 0);
    if (x + wordWidth > width && lines.at(-1).length > 0) {
      lines.push([]);
      x = indent + hang;
    }
    for (const part of word) {
      const last = lines.at(-1).at(-1);
      if (last?.piece === part.piece)
        Object.assign(last, { text: last.text + part.text, width: last.width + part.width });
      else lines.at(-1).push({ ...part, x });
      x += part.width;
    }
  }
  return lines.map((parts) => ({ parts, size, height: size * LEADING }));
}

export const heightOf = (lines) => lines.reduce((sum, { height }) => sum + height, 0);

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
    write({ parts, size, height }, decorate) {
      column.needs(height);
      doc.switchToPage(column.page);
      decorate?.(column.y);
      doc.fillColor('black');
      for (const { piece, text, x } of parts)
        doc.font(piece.font, size).text(text, left + x, column.y, { lineBreak: false });
      column.y += height;
    },
  };
  return column;
}
