import { html } from 'hono/html';
import type { Mail } from './mailer.js';

interface MailContent {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footnote: string;
}

/** Renders the HTML and text parts of a mail. The `html` tag escapes every interpolated value. */
export async function renderMail(content: MailContent): Promise<Mail> {
  const { to, subject, heading, paragraphs, action, footnote } = content;
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  const text = [heading, ...paragraphs, ...actionLines, footnote].join('\n\n');
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body
        style="margin:0;padding:24px 12px;background:#F3F4F6;font-family:-apple-system,Roboto,Arial,sans-serif"
      >
        <table
          role="presentation"
          align="center"
          cellspacing="0"
          style="width:100%;max-width:520px;background:#FFFFFF;border-radius:16px;overflow:hidden"
        >
          <tr>
            <td
              style="padding:20px 28px;background:#2563EB;color:#FFFFFF;font-size:20px;font-weight:700"
            >
              Noren
            </td>
          </tr>
          <tr>
            <td style="padding:28px;color:#111827;font-size:16px;line-height:24px">
              <h1 style="margin:0 0 16px;font-size:22px;line-height:28px">${heading}</h1>
              ${paragraphs.map((paragraph) => html`<p style="margin:0 0 16px">${paragraph}</p>`)}
              ${action && html`<p style="margin:24px 0"><a href="${action.url}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:#2563EB;color:#FFFFFF;font-weight:600;text-decoration:none">${action.label}</a></p>`}
              <p style="margin:0;color:#4B5563;font-size:13px;line-height:20px">${footnote}</p>
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  return { to, subject, text, html: page.toString() };
}
