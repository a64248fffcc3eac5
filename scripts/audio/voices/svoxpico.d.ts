declare module '@echogarden/svoxpico-wasm' {
  /** Pico's C API. Each argument is a pointer or a size, and each `_pico_` result is a status. */
  export type PicoModule = Record<`_pico_${string}`, (...args: number[]) => number> & {
    HEAPU8: Uint8Array;
    FS: { writeFile(path: string, data: Uint8Array): void };
    _malloc(sizeBytes: number): number;
    _free(pointer: number): void;
    setValue(pointer: number, value: number, type: 'i32'): void;
    getValue(pointer: number, type: 'i16' | 'i32'): number;
  };

  export default function createPicoModule(): Promise<PicoModule>;
}
