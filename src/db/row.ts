/** `Value` as SQLite returns it: booleans are the integers 0 and 1. */
export type Row<Value> = {
  [Key in keyof Value]: boolean extends Value[Key]
    ? Exclude<Value[Key], boolean> | 0 | 1
    : Value[Key];
};
