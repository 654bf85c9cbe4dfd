import { describe, expect, it } from 'vitest';
import { getSupportLineUrl, internationalSupportLines, supportByRegion } from '../src/public.ts';

describe('support lines', () => {
  it.each([...supportByRegion])(
    '%s has an emergency number, a crisis line and valid links',
    (_code, region) => {
      expect(region.emergencyNumbers).not.toHaveLength(0);
      expect(region.crisisLines).not.toHaveLength(0);
      for (const line of [...region.emergencyNumbers, ...region.crisisLines, ...region.abuseLines]) {
        expect(getSupportLineUrl(line)).toMatch(/^((tel|sms):\+?\d{3,13}|https:\/\/[a-z.]+)$/);
      }
    },
  );

  it('keeps leading zeros and opens a text-only line as a text message', () => {
    expect(supportByRegion.get('AU').emergencyNumbers.map(getSupportLineUrl)).toEqual(['tel:000']);
    expect(supportByRegion.get('GB').crisisLines.map(getSupportLineUrl)).toEqual(['tel:116123', 'sms:85258']);
  });

  it('has only websites in the international fallback', () => {
    expect(internationalSupportLines.map(getSupportLineUrl)).toEqual([
      'https://findahelpline.com',
      'https://nomoredirectory.org',
    ]);
  });
});
