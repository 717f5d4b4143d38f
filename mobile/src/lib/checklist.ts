export interface NoteBlock {
  kind: 'paragraph' | 'item';
  /** Derived from the text, so that an item stays checked when other lines are edited. */
  id: string;
  text: string;
}

// A dash directly before a digit is a minus sign.
const BULLET_MARKER = /^(?:[-–—](?![-–—\d])|[•●◦·*])\s*(?=\S)/;
// Excludes door codes, times and decimals, such as "4711", "15:00" and "1.5".
const NUMBER_MARKER = /^\d{1,2}(?:[.):](?!\d)\s*|\s+)(?=\S)/;

/** Splits `notes` into checklist items and the paragraphs between them. */
export function parseChecklist(notes: string): NoteBlock[] {
  const blocks: NoteBlock[] = [];
  const occurrenceCounts = new Map<string, number>();

  for (const line of notes.split('\n').map((rawLine) => rawLine.trim())) {
    const kind = BULLET_MARKER.test(line) || NUMBER_MARKER.test(line) ? 'item' : 'paragraph';
    const previousBlock = blocks[blocks.length - 1];
    if (kind === 'paragraph' && previousBlock?.kind === 'paragraph') {
      previousBlock.text += `\n${line}`;
      continue;
    }
    // A number stays in the text, because it can be part of the sentence.
    const text = line.replace(BULLET_MARKER, '');
    const unnumberedText = text.replace(NUMBER_MARKER, '');
    const occurrenceCount = (occurrenceCounts.get(unnumberedText) ?? 0) + 1;
    occurrenceCounts.set(unnumberedText, occurrenceCount);
    blocks.push({ kind, id: `${occurrenceCount}:${unnumberedText}`, text });
  }

  return blocks.map((block) => ({ ...block, text: block.text.trim() })).filter(({ text }) => text);
}
