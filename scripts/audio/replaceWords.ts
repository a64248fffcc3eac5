/** Replaces each key of `replacements` where it occurs as whole words, ignoring case. */
export function replaceWords(text: string, replacements: Record<string, string>): string {
  const alternatives = Object.keys(replacements).sort((a, b) => b.length - a.length);
  // \b would split a word at an accented letter, and would find the word "d" in "d'abord".
  const pattern = new RegExp(`(?<![\\p{L}\\d])(${alternatives.join('|')})(?![\\p{L}\\d'])`, 'giu');
  return text.replace(pattern, (words) => replacements[words.toLowerCase()] ?? words);
}
