import type {Language} from '@field/core/locales/languages';
import {LOGO} from '@field/core/logo';
import {PASSWORD_LENGTH} from '@field/core/protocol/passwords';
import {AUTH_PATHS} from '@field/core/protocol/signIn';
import escapeHtml from 'escape-html';
import {type PageText, pageText} from './pageTexts';
import {THROTTLE_MINUTES} from './throttle';

export const NEW_PASSWORD_PATH = '/auth/new-password';

const STYLE = `
*{box-sizing:border-box}
body{margin:0;min-height:100vh;display:grid;place-items:center;background:#1F2937;color:#fff;
font:1rem/1.4 -apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif}
main{width:100%;max-width:400px;padding:24px 20px;text-align:center}
h1{margin:0;font-size:1.5rem}
p{margin:8px 0 16px;color:#D1D5DB}
label{display:block;margin:16px 0 8px;font-size:.875rem;font-weight:600;text-align:start}
input,button{width:100%;min-height:52px;border:0;font:inherit}
input{padding:0 12px;border-radius:8px;background:#F9FAFB;color:#333}
button{margin:24px 0 12px;border-radius:999px;background:#10B981;color:#1F2937;font-weight:700;
font-size:1.125rem;cursor:pointer}
button:active{opacity:.8}
:focus-visible{outline:3px solid #6EE7B7;outline-offset:2px}
[role=alert]{margin:16px 0 0;padding:12px;border-radius:8px;background:#FDECEC;color:#C62828;
text-align:start}`;

const LOGO_SVG = `<svg width="88" height="88" viewBox="${LOGO.viewBox}" aria-hidden="true">
<path fill="#10B981" d="${LOGO.leaves}"/>
<path fill="none" stroke="#10B981" stroke-width="4" stroke-linecap="round" d="${LOGO.stem}"/></svg>`;

/** The OAuth request, which names the page's language. */
type Carried = Record<string, string> & {ui_locales: Language};

function partsIn(language: Language) {
  const text = (key: PageText) =>
    escapeHtml(pageText(key, {...PASSWORD_LENGTH, minutes: THROTTLE_MINUTES}, language));

  const page = (heading: PageText, body: string) => `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,"><title>${text(heading)}</title><style>${STYLE}</style></head>
<body><main>${LOGO_SVG}<h1>${text(heading)}</h1>${body}</main></body></html>`;

  const alert = (problem?: PageText) => (problem ? `<p role="alert">${text(problem)}</p>` : '');

  const field = (name: PageText, attributes: string) =>
    `<label for="${name}">${text(name)}</label>
<input id="${name}" name="${name}" required ${attributes}>`;

  function form(action: string, carried: Carried, fields: string[], button: PageText) {
    const hidden = Object.entries(carried).map(
      ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
    );
    return `<form method="post" action="${action}">${[...hidden, ...fields].join('')}
<button>${text(button)}</button></form>`;
  }

  return {text, page, alert, field, form};
}

export function signInPage(carried: Carried, username = '', problem?: PageText) {
  const {text, page, alert, field, form} = partsIn(carried.ui_locales);
  const fields = [
    field(
      'username',
      `value="${escapeHtml(username)}" autocomplete="username" autocapitalize="none"
autocorrect="off" spellcheck="false" ${username ? '' : 'autofocus'}`,
    ),
    field('password', `type="password" autocomplete="current-password" ${username && 'autofocus'}`),
  ];
  return page(
    'appName',
    `<p>${text('signInHint')}</p>${alert(problem)}
${form(AUTH_PATHS.page, carried, fields, 'signIn')}<p>${text('forgotten')}</p>`,
  );
}

export function newPasswordPage(carried: Carried, problem?: PageText) {
  const {text, page, alert, field, form} = partsIn(carried.ui_locales);
  const attributes = `type="password" autocomplete="new-password" minlength="${PASSWORD_LENGTH.min}"`;
  const fields = [
    field('newPassword', `${attributes} autofocus`),
    field('repeatPassword', attributes),
  ];
  return page(
    'choosePassword',
    `<p>${text('choosePasswordHint')} ${text('badLength')}</p>${alert(problem)}
${form(NEW_PASSWORD_PATH, carried, fields, 'savePassword')}`,
  );
}

export function badLinkPage(language: Language) {
  const {page, alert} = partsIn(language);
  return page('appName', alert('badLink'));
}
