const STYLES = `
  :root { color-scheme: light dark; --page: #f4f5f8; --card: #fff; --text: #1b1d24;
    --muted: #5a6070; --line: #dfe2e9; --accent: #2653c9; --on-accent: #fff; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #111319; --card: #1c1f28; --text: #eef0f5; --muted: #a3a9b8;
      --line: #323746; --accent: #9db6ff; --on-accent: #111319; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 15px/1.3 system-ui, sans-serif; }
  main { max-width: 440px; margin: 0 auto; padding: 20px 16px 0; }
  h1 { margin: 0 0 4px; font-size: 22px; }
  p, small { margin: 0; color: var(--muted); overflow-wrap: anywhere; }
  small { display: block; font-size: 13px; }
  fieldset { min-width: 0; margin: 14px 0 0; padding: 0; border: 0; }
  legend { padding: 0 0 6px; font-weight: 600; }
  .rows { border: 1px solid var(--line); border-radius: 14px; background: var(--card); }
  label { display: flex; align-items: center; gap: 12px; min-height: 44px; padding: 6px 14px; }
  label + label { border-top: 1px solid var(--line); }
  input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--accent); }
  select { flex: 1; min-width: 0; height: 32px; font: inherit; }
  footer { position: sticky; bottom: 0; display: flex; flex-direction: row-reverse; gap: 12px;
    padding: 14px 0; background: var(--page); }
  button { flex: 1; min-height: 48px; border: 1px solid var(--line); border-radius: 24px;
    background: var(--card); color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
  button:first-child { border: 0; background: var(--accent); color: var(--on-accent); }
  button:active { opacity: 0.7; }
`;

interface Choice {
  type: 'radio' | 'checkbox';
  name: string;
  value: string;
  title: string;
  description?: string;
  isChecked: boolean;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderChoice({ type, name, value, title, description, isChecked }: Choice): string {
  return `<label>
    <input type="${type}" name="${name}" value="${escapeHtml(value)}"${isChecked ? ' checked' : ''}>
    <span>${escapeHtml(title)} <small>${escapeHtml(description ?? '')}</small></span>
  </label>`;
}

export function renderFieldset(legend: string, rows: string[]): string {
  return `<fieldset><legend>${legend}</legend><div class="rows">${rows.join('')}</div></fieldset>`;
}

export function renderPage(title: string, message: string, contentHtml = ''): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${escapeHtml(title)}</title>
    <style>${STYLES}</style>
  </head>
  <body><main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(message)}</p>${contentHtml}</main></body>
</html>`;
}
