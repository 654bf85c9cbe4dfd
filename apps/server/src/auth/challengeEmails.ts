import { CHALLENGE_LIFETIME_MINUTES } from '@coach/domain/auth';
import type { Email } from '../mail/mailer.ts';
import { html } from '../pages/html.ts';
import { PRODUCT_NAME } from '../productName.ts';

type EmailContent = Omit<Email, 'to'>;

export type ChallengeEmailTemplate = (secrets: { code: string; link: string }) => EmailContent;

const EXPIRY_NOTICE = `This works once and expires in ${CHALLENGE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`;
const LINK_INSTRUCTION = 'Or, on the phone where you are signing in, open this link:';

function renderEmail(subject: string, instruction: string, code: string, link?: string): EmailContent {
  const linkParagraph = link ? html`<p>${LINK_INSTRUCTION} <a href="${link}">Sign in</a></p>` : [];
  return {
    subject,
    text: [instruction, code, ...(link ? [LINK_INSTRUCTION, link] : []), EXPIRY_NOTICE].join('\n\n'),
    html: html`<div style="max-width: 480px; font: 16px/1.5 system-ui, sans-serif">
      <p>${instruction}</p>
      <p style="font-size: 32px; font-weight: 600; letter-spacing: 6px">${code}</p>
      ${linkParagraph}
      <p>${EXPIRY_NOTICE}</p>
    </div>`.markup,
  };
}

export const renderSignInEmail: ChallengeEmailTemplate = ({ code, link }) =>
  renderEmail(`Sign in to ${PRODUCT_NAME}`, 'Enter this code in the app to sign in:', code, link);

export const renderAccountDeletionEmail: ChallengeEmailTemplate = ({ code }) =>
  renderEmail(
    `Delete your ${PRODUCT_NAME} account`,
    'Enter this code to delete your account and all its data:',
    code,
  );
