type MeasureText = (text: string) => number;

function fillLines(
  pieces: string[],
  separator: string,
  maxWidth: number,
  measureText: MeasureText,
): string[] {
  const separatorWidth = measureText(separator);
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const piece of pieces) {
    const width = measureText(piece);
    lineWidth += separatorWidth + width;
    if (lineWidth > maxWidth) {
      lines.push(piece);
      lineWidth = width;
    } else {
      lines[lines.length - 1] += separator + piece;
    }
  }
  return lines;
}

/**
 * Breaks lines at spaces only, where pdfkit would break Korean between any two syllables. A word
 * wider than `maxWidth` is split, and blank lines are dropped.
 */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  return text.split('\n').flatMap(paragraph => {
    const words = (paragraph.match(/\S+/g) ?? []).flatMap(word =>
      measureText(word) > maxWidth ? fillLines([...word], '', maxWidth, measureText) : word,
    );
    return fillLines(words, ' ', maxWidth, measureText);
  });
}
