// The only Hermes VM that Meta publishes on npm is from 2022. The one in the app has these.
const TypedArray = Object.getPrototypeOf(Uint8Array);

function define({ prototype }, name, value) {
  Object.defineProperty(prototype, name, { value, writable: true });
}

for (const type of [Array, String, TypedArray]) {
  define(type, 'at', function (index) {
    return this[index < 0 ? this.length + index : index];
  });
}

define(Array, 'toReversed', function () {
  return this.slice().reverse();
});

define(Array, 'with', function (index, value) {
  return Object.assign(this.slice(), { [index < 0 ? this.length + index : index]: value });
});

globalThis.TextEncoder = class {
  encode = text => Uint8Array.from(unescape(encodeURIComponent(text)), byte => byte.charCodeAt(0));
};
