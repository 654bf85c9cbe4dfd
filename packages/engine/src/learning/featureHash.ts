/** 30 bits keep a hash in V8's small-integer range, where Map lookups allocate nothing. */
const HASH_MASK = 0x3fffffff;

/** Returns an order-dependent hash of two integers. */
export function combineHashes(first: number, second: number): number {
  let hash = Math.imul(first ^ 0x5bd1e995, 0x9e3779b1) + second;
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) & HASH_MASK;
}

export function hashText(text: string): number {
  let hash = text.length;
  for (let index = 0; index < text.length; index++) hash = combineHashes(hash, text.charCodeAt(index));
  return hash;
}
