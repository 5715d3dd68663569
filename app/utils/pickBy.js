/** One of `choices`, and always the same one for the same text. */
export function pickBy(text, choices) {
  let hash = 0;
  for (const character of text ?? '') hash = (hash * 31 + character.codePointAt(0)) % 1_000_003;
  return choices[hash % choices.length];
}
