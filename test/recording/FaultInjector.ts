import { RandomGenerator } from '../../dev/simulator/RandomGenerator';

const FILE_OPERATIONS = [
  'exists',
  'getFileSize',
  'listDirectory',
  'readText',
  'readBytes',
  'createDirectory',
  'appendText',
  'move',
  'remove',
];

/**
 * Counts storage operations and breaks the one at `faultIndex`. A broken append writes a seeded
 * part of its text. In `kill` mode no later operation has any effect, as after the process ends.
 */
export class FaultInjector {
  operationCount = 0;
  /** The broken operation and its time, or null before the fault. */
  fault = null;

  constructor(faultIndex = Infinity, mode = 'fail') {
    this.faultIndex = faultIndex;
    this.mode = mode;
    this.random = new RandomGenerator(faultIndex + 1);
  }

  wrapServices(services) {
    const { documentFiles, keyValueStorage, getFreeStorageBytes } = services;
    const wrapFileOperation = (name) => [
      name,
      (...parameters) => this.runOperation(documentFiles, name, parameters),
    ];
    return {
      ...services,
      documentFiles: Object.fromEntries(FILE_OPERATIONS.map(wrapFileOperation)),
      keyValueStorage: {
        getItem: async (key) => this.runOperation(keyValueStorage, 'getItem', [key]),
        setItem: async (key, value) => this.runOperation(keyValueStorage, 'setItem', [key, value]),
      },
      getFreeStorageBytes: () =>
        this.runOperation({ getFreeStorageBytes }, 'getFreeStorageBytes', []),
    };
  }

  runOperation(target, name, parameters) {
    if (this.fault !== null && this.mode === 'kill') throw new Error('The process has ended');
    if (this.operationCount++ !== this.faultIndex) return target[name](...parameters);

    const [path, text] = parameters;
    this.fault = { operation: `${name} ${path}`, timeMs: Date.now() };
    if (name === 'appendText') {
      target.appendText(path, text.slice(0, this.random.drawUniform() * text.length));
    }
    throw new Error(`Injected fault in ${name}`);
  }
}
