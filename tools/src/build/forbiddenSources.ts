const DEV_SOURCE = /(^|\/)dev\/(mobile|server)\/|(^|\/)test\/support\//;
const PERSONA_SOURCE = /packages\/(engine\/|catalog\/src\/(personas|scenarios\/[^/]+\/(?!card\.ts)))/;

const FORBIDDEN_PATTERNS = { server: [DEV_SOURCE], phone: [DEV_SOURCE, PERSONA_SOURCE] };

export type BundleTarget = keyof typeof FORBIDDEN_PATTERNS;

/** The entries of a source map's `sources` that a production bundle for `target` must not contain. */
export function findForbiddenSources(target: BundleTarget, sources: readonly string[]): string[] {
  return sources.filter((source) => FORBIDDEN_PATTERNS[target].some((pattern) => pattern.test(source)));
}
