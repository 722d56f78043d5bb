/** Hermes has TextEncoder, but React Native's types do not declare it. */
interface TextEncoder {
  encode(input?: string): Uint8Array<ArrayBuffer>;
}
declare var TextEncoder: { prototype: TextEncoder; new (): TextEncoder };

/** React Native provides this monotonic clock, but its types do not declare it. */
interface Performance {
  now(): number;
}
declare var performance: Performance;
