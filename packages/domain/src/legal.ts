/** Text that the app and the server's web pages both show. */
export interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
}

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  summary: 'We keep as little as we can, we never sell it, and you can delete all of it at any time.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your email address, your settings, how many free sessions you have used and, if you subscribe, the status of your subscription. We never see your payment details.',
        'The messages of each practice conversation and its scorecard. Please leave out real names and identifying details.',
        'If you report a reply, we keep that reply, its scenario and difficulty, your reason and your note. Your own messages are not part of a report.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'Free sessions are deleted 24 hours after they end. A session that you leave open ends by itself after 24 hours.',
        'Pro sessions are saved to your history, on our server and in an encrypted copy on your phone, until you delete them.',
        'If a session stops to show support information, its messages are deleted at once. The message that stopped it is never stored.',
        'Everything else stays until you delete your account. Deleted data can remain in our backups for up to 30 days.',
      ],
    },
    {
      heading: 'Who can read it',
      paragraphs: [
        'No other user, employer or advertiser can see your conversations. The people who review reports see only the report. The administrators who run our server have technical access to what it stores.',
        'All characters are fictional. Replies and scorecards are generated automatically by the app’s own engine, and nothing you write goes to an outside AI provider.',
        'Our mail provider receives your address to deliver sign-in emails. Ads are our own and do not track you.',
      ],
    },
    {
      heading: 'Your voice',
      paragraphs: [
        'Your phone turns your speech into text by itself. The audio never leaves your phone; we receive only the text that you choose to send.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Choose Delete all my data in Account to remove your account, history, usage and reports. This does not cancel a subscription, which you manage in the App Store or Google Play.',
      ],
    },
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary: 'Conversation Practice Coach is a place to rehearse. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Practice only',
      paragraphs: [
        'The app does not give HR, legal or medical advice, and it is not a crisis service. Check your organisation’s policies before a real conversation.',
        'All characters are fictional. Replies and scorecards are generated automatically and can be wrong. Do not use them to make decisions about anyone’s employment.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'Your account is for your own use. Do not enter real names or identifying details, and do not interfere with the service. What you write remains yours.',
        'You can delete your account at any time. We may close an account that breaks these terms.',
      ],
    },
    {
      heading: 'Pro subscriptions',
      paragraphs: [
        'Pro is billed through the App Store or Google Play at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the current period ends.',
        'Cancellations and refunds are handled by your store. If Pro ends, you can still read and delete your history.',
      ],
    },
    {
      heading: 'Changes and availability',
      paragraphs: [
        'Scenarios and features may change, and the service may sometimes be unavailable. Nothing in these terms limits your statutory rights.',
      ],
    },
  ],
};
