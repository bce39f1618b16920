import escapeHtml from 'escape-html';

// The app's colours: light where it is signed out, dark navy elsewhere.
const STYLE = `
  :root { color-scheme: dark light; --page: #0a0e1a; --card: #1c2333; --line: #2d3748;
    --text: #f9fafb; --caption: #9ca3af; --accent: #38bdf8; }
  @media (prefers-color-scheme: light) {
    :root { --page: #f8fafc; --card: #fff; --line: #e2e8f0;
      --text: #1e293b; --caption: #64748b; --accent: #2563eb; }
  }
  body { margin: 0; background: var(--page); color: var(--text);
    font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  main { max-width: 600px; margin: 0 auto; padding: 32px 16px 48px; }
  h1 { margin: 4px 0 8px; font-size: 1.5rem; font-weight: 800; }
  h2, .product { margin: 24px 0 8px; color: var(--caption); font-size: 0.75rem; font-weight: 700;
    letter-spacing: 0.08em; text-transform: uppercase; }
  .product { margin: 0; color: var(--accent); }
  p { margin: 0; }
  dl { margin: 0; padding: 0 16px; background: var(--card); border: 1px solid var(--line);
    border-radius: 18px; }
  dl div { padding: 12px 0; }
  dl div + div { border-top: 1px solid var(--line); }
  dt { font-weight: 700; }
  dd { margin: 2px 0 0; color: var(--caption); font-size: 0.9375rem; }
  a { color: var(--accent); }
`;

const renderRow = ([term, html]) => `<div><dt>${term}</dt><dd>${html}</dd></div>`;

const renderSection = ([heading, rows]) =>
  `<h2>${heading}</h2><dl>${Object.entries(rows).map(renderRow).join('')}</dl>`;

/** `sections` maps each heading to its rows, and a row's term to its HTML. */
export const renderPage = ({ title, lead, sections }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Smart Cable</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
<p class="product">Smart Cable</p>
<h1>${title}</h1>
<p>${lead}</p>
${Object.entries(sections).map(renderSection).join('\n')}
</main>
</html>
`;

export function operatorContact({ supportEmail }) {
  if (!supportEmail) return 'Ask the person or company who gave you this server’s address.';
  const mailto = supportEmail.split('@').map(encodeURIComponent).join('@');
  return `Write to <a href="mailto:${escapeHtml(mailto)}">${escapeHtml(supportEmail)}</a>.`;
}
