export function isHttpsUrl(text: string | null | undefined): text is string {
  return /^https:\/\/[^\s/?#]+\S*$/.test(text ?? '');
}
