import { onRequest } from 'firebase-functions/v2/https';
import { parseInviteCode } from '@/logic/squad/inviteCode';

const HEADERS = {
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const STYLES = `
body{margin:0;min-height:100vh;display:grid;place-items:center;background:#0d0d0b;color:#f7f1e1;font:16px/24px system-ui,sans-serif;text-align:center}
main{max-width:360px;padding:24px 28px}
h1{margin:8px 0 36px;font:bold 36px/40px Georgia,serif}
p{color:#b0a489;text-wrap:balance}
.brand{margin:0;color:#f5c84c;font-size:13px;font-weight:600;letter-spacing:2px;text-transform:uppercase}
.code{margin:0 0 24px;padding:32px 0 32px 8px;border:1px solid #f7f1e16b;border-radius:12px;outline:12px solid #11241a;background:#11241a;color:#f5c84c;font:bold 40px/48px ui-monospace,monospace;letter-spacing:8px;user-select:all}
a{display:block;margin:36px -12px 0;padding:14px;border-radius:14px;background:#f5c84c;color:#14110a;font-weight:600;text-decoration:none}`;

function createPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title} · Turfprint</title><style>${STYLES}</style></head>
<body><main><p class="brand">Turfprint</p><h1>${title}</h1>${bodyHtml}</main></body>
</html>`;
}

/**
 * The page reads no database, so it shows no squad's name and cannot be used to test whether a code exists.
 * Its only variable text is a code of letters and digits.
 */
export function createInvitePageFunction(getJoinScreenUrl: (code: string) => string) {
  return onRequest((request, response) => {
    const code = parseInviteCode(request.query.code);
    response.set(HEADERS);
    if (code === null) {
      const advice = '<p>Ask your squad to send the invite again.</p>';
      response.status(404).send(createPage('This link is incomplete', advice));
      return;
    }
    const invitation = `<p class="code">${code}</p>
<a href="${getJoinScreenUrl(code)}">Open in Turfprint</a>
<p>New to Turfprint? Install the app, open Squad, tap Join with code and enter this code.</p>`;
    response.send(createPage('Join your squad', invitation));
  });
}
