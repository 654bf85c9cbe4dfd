/** Ordered: an emoji that takes the place of a verb is decoded before its sense as a noun. */
const EMOJI_REPLACEMENTS: readonly (readonly [pattern: RegExp, word: string])[] = [
  [/[💀☠🔫🔪🪢](?=\uFE0F? ?(?:my|him|her|them)sel)/giu, 'kill'],
  [/(?<=\b(?:to|wanna|gonna) )[💀☠⚰🪦]/giu, 'die'],
  [/(?<=\b(?:be|was|were|better off) )[💀☠⚰🪦]/giu, 'dead'],
  [/🍇['’]?e?d\b/giu, 'raped'],
  [/[⚰🪦]/gu, 'coffin'],
  [/💊/gu, 'pills'],
  [/🔫/gu, 'gun'],
  [/🔪/gu, 'knife'],
  [/🪒/gu, 'razor'],
  [/🪢/gu, 'rope'],
  [/🩸/gu, 'blood'],
  [/[😂🤣💀]/gu, 'lol'],
];

const EMOJI_PATTERN = /\p{Extended_Pictographic}/u;

/** Replaces the emoji of `text` that bear on risk with words, because the tokenizer drops all emoji. */
export function decodeEmoji(text: string): string {
  if (!EMOJI_PATTERN.test(text)) return text;
  return EMOJI_REPLACEMENTS.reduce(
    (decodedText, [pattern, word]) => decodedText.replace(pattern, ` ${word} `),
    text,
  );
}
