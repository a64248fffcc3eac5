declare module 'written-number' {
  export default function writtenNumber(
    value: number,
    options: { lang: string; noAnd?: boolean },
  ): string;
}
