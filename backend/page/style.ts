import { RIBBON } from '../../frontend/theme/brand';
import { type Colors, PALETTES } from '../../frontend/theme/palettes';

const variables = (colors: Colors): string => `
  color-scheme: ${colors.mode};
  --ground: ${colors.ground}; --card: ${colors.card}; --border: ${colors.border};
  --text: ${colors.text}; --quiet: ${colors.quiet}; --inverse: ${colors.inverse}; --action: ${colors.action};
  --success: ${colors.success}; --success-tint: ${colors.tint.success};
  --warning: ${colors.warning}; --warning-tint: ${colors.tint.warning};
`;

// The shield lies over a page that a tap has just opened, so that a double tap cannot also answer it.
export const STYLE = `
:root { ${variables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
* { box-sizing: border-box; margin: 0; }
body { background: var(--ground); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
main, ul, li { display: flex; flex-direction: column; gap: 8px; }
main { max-width: 560px; margin: auto; padding: 24px 16px 48px; }
main::before { content: ''; width: 44px; height: 4px; margin-bottom: 8px; border-radius: 2px;
  background: linear-gradient(90deg, ${RIBBON.join(', ')}); }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { flex: 1; font-size: 1.125rem; font-weight: 600; scroll-margin-top: 30vh; }
ul { gap: 16px; margin-top: 16px; padding: 0; list-style: none; }
li { padding: 16px; border: 1px solid var(--border); border-radius: 24px; background: var(--card); }
li:target { border-color: var(--action); scroll-margin-top: 25vh; }
header { display: flex; align-items: baseline; gap: 16px; }
form { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 4px; }
a { display: flex; align-items: center; align-self: start; min-height: 44px; color: var(--action); }
button, .second { flex: 1 1 auto; justify-content: center; min-height: 48px; padding: 8px 20px; border-radius: 999px;
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
button { border: 0; background: var(--action); color: var(--inverse); }
.second { border: 1px solid var(--border); background: none; color: var(--text); }
button:active, a:active { opacity: 0.7; }
.label { color: var(--quiet); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; }
.shield { position: fixed; inset: 0; visibility: hidden; animation: shield 0.7s; }
@keyframes shield { from, to { visibility: visible; } }
.quiet { color: var(--quiet); }
.note { white-space: pre-line; }
.price { font-weight: 700; font-variant-numeric: tabular-nums; }
.pill { align-self: start; padding: 4px 12px; border-radius: 999px; background: var(--success-tint);
  color: var(--success); font-size: 0.875rem; font-weight: 600; }
.notice { width: 100%; font-weight: 600; }
.won, .freed, .lost, .taken, .removed { padding: 12px; border-left: 3px solid var(--warning); border-radius: 12px;
  background: var(--warning-tint); }
.won, .freed { border-color: var(--success); background: var(--success-tint); }
`;
