import { html, raw } from 'hono/html';

export const landingPages = [
  {
    path: '/invite',
    heading: 'You’re invited to Noren',
    introduction: 'Open the app to choose a password and join your team.',
  },
  {
    path: '/reset-password',
    heading: 'Reset your password',
    introduction: 'Open the app to choose a new password.',
  },
];

const STYLES = `
  :root { color-scheme: light dark; --background: #F9FAFB; --card: #FFFFFF; --inset: #F3F4F6; --line: #E5E7EB; --text: #111827; --muted: #4B5563; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #111827; --card: #1F2937; --inset: #374151; --line: #374151; --text: #F9FAFB; --muted: #D1D5DB; }
  }
  * { box-sizing: border-box; margin: 0; }
  [hidden] { display: none !important; }
  body { display: grid; place-items: center; min-height: 100vh; padding: 32px 20px; background: var(--background); color: var(--text); font: 16px/1.5 -apple-system, Roboto, 'Segoe UI', sans-serif; }
  main, section, #actions { display: grid; gap: 16px; width: 100%; max-width: 400px; }
  header { display: grid; gap: 6px; justify-items: center; margin-bottom: 8px; text-align: center; }
  svg { margin-bottom: 12px; border-radius: 18px; background: #2563EB; }
  h1 { font-size: 24px; line-height: 1.25; }
  h2 { font-size: 16px; }
  p, ol { color: var(--muted); }
  ol { padding-left: 20px; font-size: 14px; line-height: 24px; }
  section { gap: 12px; padding: 16px; border: 1px solid var(--line); border-radius: 16px; background: var(--card); }
  input { width: 100%; padding: 12px; border: 1px solid #6B7280; border-radius: 12px; background: none; color: var(--muted); font: inherit; text-overflow: ellipsis; }
  a, button { padding: 13px; border: 0; border-radius: 12px; background: var(--inset); color: inherit; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  a { background: #2563EB; color: #FFFFFF; }
  a:active, button:active { opacity: 0.7; }
`;

/** The token is in the fragment, which only the browser sees. The clipboard API exists only over HTTPS. */
const SCRIPT = `
  const hasToken = /^#token=[\\w-]{43}$/.test(location.hash);
  const linkInput = document.getElementById('link');
  const copyButton = document.getElementById('copy');
  document.getElementById('actions').hidden = !hasToken;
  document.getElementById('incomplete').hidden = hasToken;
  document.getElementById('open').href = 'noren://' + document.body.dataset.path + location.hash;
  linkInput.value = location.href;
  addEventListener('hashchange', () => location.reload());
  copyButton.addEventListener('click', async () => {
    linkInput.select();
    try {
      await navigator.clipboard.writeText(linkInput.value);
      copyButton.textContent = 'Copied';
    } catch {
      copyButton.textContent = 'Copy the selected link';
    }
  });
`;

export function renderLandingPage(page: (typeof landingPages)[number], nonce: string | undefined) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${page.heading}</title>
        <style nonce="${nonce}">
          ${raw(STYLES)}
        </style>
      </head>
      <body data-path="${page.path.slice(1)}">
        <main>
          <header>
            <svg width="72" height="72" viewBox="0 0 100 100" fill="#FFFFFF" aria-hidden="true">
              <rect x="16" y="25" width="68" height="6" rx="3" />
              <path
                d="M22 34h16.5v39a3 3 0 0 1-3 3H25a3 3 0 0 1-3-3zM41.75 34h16.5v39a3 3 0 0 1-3 3h-10.5a3 3 0 0 1-3-3zM61.5 34H78v39a3 3 0 0 1-3 3H64.5a3 3 0 0 1-3-3z"
              />
            </svg>
            <h1>${page.heading}</h1>
            <p>${page.introduction}</p>
          </header>
          <div id="actions" hidden>
            <a id="open">Open the app</a>
            <section>
              <h2>Don’t have the app yet?</h2>
              <ol>
                <li>Copy the link below.</li>
                <li>Install Noren on your phone and open it.</li>
                <li>Tap “I have an invite” and paste the link.</li>
              </ol>
              <input id="link" aria-label="Your link" readonly />
              <button id="copy" type="button" aria-live="polite">Copy the link</button>
            </section>
          </div>
          <section id="incomplete">
            <h2>Open the whole link</h2>
            <p>Tap the button in your e-mail again, on a phone that has Noren installed.</p>
          </section>
        </main>
        <script nonce="${nonce}">
          ${raw(SCRIPT)};
        </script>
      </body>
    </html>`;
}
