/** Joins two pieces of a draft with one space. Either may be empty. */
export function appendText(text: string, addition: string): string {
  return [text.trimEnd(), addition].filter(Boolean).join(' ');
}
