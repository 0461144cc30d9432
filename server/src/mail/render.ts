import { brandGradient, fixedColors, lightColors as colors } from '@triplicate/domain/look/tokens';
import { html } from 'hono/html';
import type { Letter } from './letter.ts';

// Mail programs drop style sheets, so every style is inline.
const styles = {
  body: `margin:0;padding:24px 12px;background:${colors.card};color:${colors.ink};font:15px/1.6 Poppins,Helvetica,Arial,sans-serif`,
  column: 'max-width:560px;margin:0 auto;overflow-wrap:anywhere',
  banner: `padding:18px 28px;border-radius:24px 24px 0 0;color:${fixedColors.white};font-weight:600;background:${fixedColors.brand};background-image:linear-gradient(to right,${brandGradient.join()})`,
  sheet: `padding:28px;border-radius:0 0 24px 24px;background:${colors.sheet}`,
  heading: `margin:0 0 12px;font:700 22px/1.3 'DM Sans',Helvetica,Arial,sans-serif`,
  paragraph: `margin:0 0 16px;color:${colors.secondary};white-space:pre-line`,
  code: `margin:0 0 16px;padding:16px;border-radius:16px;background:${colors.card};font-size:32px;font-weight:700;letter-spacing:8px;text-align:center`,
  facts: 'width:100%;margin:0 0 20px;border-collapse:collapse',
  label: `width:35%;padding:10px 12px 10px 0;border-top:1px solid ${colors.divider};color:${colors.hint};vertical-align:top`,
  value: `padding:10px 0;border-top:1px solid ${colors.divider};white-space:pre-line`,
  button: `display:inline-block;padding:14px 28px;border-radius:12px;background:${fixedColors.brand};color:${fixedColors.white};font-weight:600;text-decoration:none`,
  footer: `margin:16px 0 0;color:${colors.hint};font-size:12px;text-align:center`,
};

/** The `html` tag escapes every value, so users' text stays text. */
function htmlOf({ sender, heading, paragraphs, code, facts, button }: Letter) {
  const rows = facts?.map(
    ({ label, value }) =>
      html`<tr>
        <td style="${styles.label}">${label}</td>
        <td style="${styles.value}">${value}</td>
      </tr>`,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
      </head>
      <body style="${styles.body}">
        <div style="${styles.column}">
          <div style="${styles.banner}">${sender}</div>
          <div style="${styles.sheet}">
            <h1 style="${styles.heading}">${heading}</h1>
            ${code && html`<p style="${styles.code}">${code}</p>`}
            ${paragraphs.map((paragraph) => html`<p style="${styles.paragraph}">${paragraph}</p>`)}
            ${
              rows &&
              html`<table style="${styles.facts}">
                ${rows}
              </table>`
            }
            ${button && html`<a href="${button.url}" style="${styles.button}">${button.label}</a>`}
          </div>
          <p style="${styles.footer}">Sent with Triplicate</p>
        </div>
      </body>
    </html>`;
}

function textOf({ sender, heading, paragraphs, code, facts, button }: Letter): string {
  const blocks = [
    heading,
    code,
    ...paragraphs,
    facts?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    button && `${button.label}: ${button.url}`,
    sender,
  ];

  return blocks.filter(Boolean).join('\n\n');
}

export async function renderLetter(letter: Letter) {
  return {
    subject: letter.subject,
    replyTo: letter.replyTo,
    text: textOf(letter),
    html: String(await htmlOf(letter)),
    attachments: letter.attachments,
  };
}
