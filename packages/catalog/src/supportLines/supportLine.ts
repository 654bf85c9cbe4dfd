export interface SupportLine {
  name: string;
  /** A phone number as the service prints it, or a host name for the `web` channel. */
  contact: string;
  /** Defaults to a voice call. */
  channel?: 'sms' | 'web';
  /** Who the service is for, and its opening hours. */
  note?: string;
}

export interface RegionalSupport {
  countryName: string;
  emergencyNumbers: SupportLine[];
  crisisLines: SupportLine[];
  /** Empty where no published national line is known. */
  abuseLines: SupportLine[];
}

export function getSupportLineUrl({ contact, channel }: SupportLine): string {
  return channel === 'web' ? `https://${contact}` : `${channel ?? 'tel'}:${contact.replaceAll(' ', '')}`;
}
