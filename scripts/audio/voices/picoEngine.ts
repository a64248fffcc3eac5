import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PicoModule } from '@echogarden/svoxpico-wasm';

const RESOURCE_FILE_NAMES = ['fr-FR_ta.bin', 'fr-FR_nk0_sg.bin'];
const SYSTEM_MEMORY_BYTES = 5 * 1024 * 1024;
const BUFFER_BYTES = 1024;
const STATUS_BUSY = 201;

/** Converts Pico markup to 16 kHz, 16-bit mono PCM. */
export type PicoEngine = (markup: string) => Buffer;

/** Initialises Pico for each call, so that a clip does not depend on the clips before it. */
function synthesizePcm(pico: PicoModule, markup: string): Buffer {
  const allocations: number[] = [];

  function allocateBytes(sizeBytes: number): number {
    const pointer = pico._malloc(sizeBytes);
    pico.HEAPU8.fill(0, pointer, pointer + sizeBytes);
    allocations.push(pointer);
    return pointer;
  }

  function allocateString(text: string): number {
    const bytes = Buffer.from(text);
    const pointer = allocateBytes(bytes.length + 1);
    pico.HEAPU8.set(bytes, pointer);
    return pointer;
  }

  function callPico(name: string, ...args: number[]): number {
    const status = pico[`_pico_${name}`]?.(...args);
    if (status === undefined || status < 0) {
      throw new Error(`pico_${name} returned status ${status} for "${markup}".`);
    }
    return status;
  }

  /** Calls a function whose last parameter receives a handle. */
  function createHandle(name: string, ...args: number[]): number {
    const pointer = allocateBytes(4);
    callPico(name, ...args, pointer);
    return pico.getValue(pointer, 'i32');
  }

  /** Calls a function whose last parameter points to the handle to release. */
  function releaseHandle(name: string, system: number, handle: number): void {
    const pointer = allocateBytes(4);
    pico.setValue(pointer, handle, 'i32');
    callPico(name, system, pointer);
  }

  const system = createHandle(
    'initialize',
    allocateBytes(SYSTEM_MEMORY_BYTES),
    SYSTEM_MEMORY_BYTES,
  );
  const voiceName = allocateString('French');
  callPico('createVoiceDefinition', system, voiceName);
  const resources = RESOURCE_FILE_NAMES.map((fileName) =>
    createHandle('loadResource', system, allocateString(fileName)),
  );
  for (const resource of resources) {
    const resourceName = allocateBytes(BUFFER_BYTES);
    callPico('getResourceName', system, resource, resourceName);
    callPico('addResourceToVoiceDefinition', system, voiceName, resourceName);
  }
  const engine = createHandle('newEngine', system, voiceName);

  const [buffer, byteCount, dataType] = [
    allocateBytes(BUFFER_BYTES),
    allocateBytes(2),
    allocateBytes(2),
  ];
  const chunks: Buffer[] = [];
  let textPointer = allocateString(markup);
  // The terminating NUL makes Pico flush its last sentence.
  const textEnd = textPointer + Buffer.byteLength(markup) + 1;
  while (textPointer < textEnd) {
    callPico('putTextUtf8', engine, textPointer, textEnd - textPointer, byteCount);
    textPointer += pico.getValue(byteCount, 'i16');
    let status;
    do {
      status = callPico('getData', engine, buffer, BUFFER_BYTES, byteCount, dataType);
      const sizeBytes = pico.getValue(byteCount, 'i16');
      if (sizeBytes > 0) chunks.push(Buffer.from(pico.HEAPU8.subarray(buffer, buffer + sizeBytes)));
    } while (status === STATUS_BUSY);
  }

  // A loaded resource holds a file descriptor, and Emscripten has only 4096.
  releaseHandle('disposeEngine', system, engine);
  for (const resource of resources) releaseHandle('unloadResource', system, resource);
  allocations.forEach((pointer) => pico._free(pointer));
  return Buffer.concat(chunks);
}

export async function loadPicoEngine(picoDirectory: string): Promise<PicoEngine> {
  // The package is an ES module, and these scripts run as CommonJS.
  const { default: createPicoModule } = await import('@echogarden/svoxpico-wasm');
  const pico = await createPicoModule();
  for (const fileName of RESOURCE_FILE_NAMES) {
    pico.FS.writeFile(fileName, await readFile(path.join(picoDirectory, fileName)));
  }
  return (markup) => synthesizePcm(pico, markup);
}
