import { EMAIL_CODE_LIFETIME_MS } from '../../../src/domain/account/accountEmailCode';
import { MINUTE_MS } from '../../../src/domain/dates/time';
import type { EmailContent } from './mailer';

const INSTRUCTION = `Enter it in the app to continue. It works once, and expires in ${EMAIL_CODE_LIFETIME_MS / MINUTE_MS} minutes.`;
const WARNING =
  'Don’t share this code with anyone. If you didn’t ask for it, you can ignore this email.';

const FONT_FAMILY = "Outfit, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const DOT_STYLE =
  'display:inline-block;width:20px;height:20px;border-radius:10px;vertical-align:middle';

/** Mail clients need tables and inline styles. There is no image, so opening it loads nothing. */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Your Eitherway code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #090B17 !important; }
        .card { background: #16192A !important; }
        .primary { color: #F1F3FA !important; }
        .secondary { color: #A7ACC6 !important; }
        .code { background: #23273D !important; color: #A1ADFF !important; }
      }
    </style>
  </head>
  <body class="page" style="margin:0;background:#F1F4FF">
    <table class="page" ${TABLE_ATTRIBUTES} style="background:#F1F4FF">
      <tr><td align="center" style="padding:40px 20px">
        <table ${TABLE_ATTRIBUTES} style="max-width:440px;font-family:${FONT_FAMILY};text-align:center">
          <tr><td style="padding-bottom:24px">
            <span style="${DOT_STYLE};background:#008082"></span><span style="${DOT_STYLE};margin:0 8px 0 -6px;background:#C45500"></span><span class="primary" style="vertical-align:middle;font-size:19px;font-weight:700;color:#1A1D42">Eitherway</span>
          </td></tr>
          <tr><td class="card" style="padding:32px 24px;border-radius:24px;background:#FFFFFF">
            <h1 class="primary" style="margin:0;font-size:22px;line-height:28px;color:#1A1D42">Here’s your code</h1>
            <p class="code" style="margin:20px 0;padding:16px 0 16px 8px;border-radius:18px;background:#E4E8FF;font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;color:#4F46E5">${code}</p>
            <p class="secondary" style="margin:0;font-size:15px;line-height:21px;color:#595E7B">${INSTRUCTION}</p>
          </td></tr>
          <tr><td class="secondary" style="padding:20px 16px 0;font-size:13px;line-height:18px;color:#595E7B">${WARNING}</td></tr>
        </table>
      </td></tr>
    </table>
  </body>
</html>`;
}

/** `code` is six digits, and the message contains nothing that the requester typed. */
export function createCodeEmail(code: string): EmailContent {
  return {
    subject: `${code} is your Eitherway code`,
    text: `Your Eitherway code is ${code}.\n\n${INSTRUCTION}\n\n${WARNING}\n`,
    html: renderHtml(code),
  };
}
