import { getRandomValues } from 'node:crypto';
import vm from 'node:vm';
import { pick } from 'es-toolkit';

// A new context has only the language's own globals. Hermes or React Native adds these.
const PROVIDED = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'FormData',
  'Headers',
  'Request',
  'Response',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'atob',
  'btoa',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

const REMOVE_WHAT_HERMES_LACKS = `
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  for (const name of ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly']) {
    delete globalThis[name];
  }
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
`;

const anything = new Proxy(function () {}, {
  get: (_target, key) => (key === Symbol.toPrimitive ? () => '' : anything),
  apply: () => anything,
  construct: () => anything,
});

/**
 * Defines a bundle's modules in an engine that has only Hermes's globals, and gives a map from each
 * source file to the function that loads it. Modules that need native code are left inert.
 */
export function defineOnBareEngine(code, sources, needsNativeCode) {
  const context = vm.createContext({
    ...pick(globalThis, PROVIDED),
    // Shared, so that a date handed in passes a library's `instanceof`.
    Date,
    crypto: { getRandomValues },
    navigator: { product: 'ReactNative' },
  });
  const start = code.indexOf('\n__d(');
  vm.runInContext(REMOVE_WHAT_HERMES_LACKS + code.slice(0, start), context);

  const define = context.__d;
  const modules = [];
  context.__d = (...module) => modules.push(module);
  vm.runInContext(code.slice(start, code.indexOf('\n__r(')), context);

  // The source map lists the modules in the same order, after Metro's own preamble.
  const loaders = sources.slice(-modules.length).map((source, index) => {
    const [factory, id, dependencies] = modules[index];
    const inert = (_global, _require, _default, _all, module) => (module.exports = anything);
    define(needsNativeCode(source) ? inert : factory, id, dependencies);
    return [source, () => context.__r(id)];
  });
  return new Map(loaders);
}
